import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';

import {AppText} from '../../../components/AppText';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import {abbreviateWeekday, WEEKDAY_NAMES} from '../../../utils/formatWeekdays';
import type {RouteFormValues} from '../routeForm';

function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return weekdays.includes(weekday)
    ? weekdays.filter(other => other !== weekday)
    : [...weekdays, weekday].sort((a, b) => a - b);
}

export function WeekdaysField({control}: {control: Control<RouteFormValues>}): ReactElement {
  const styles = useStyles();
  const {field} = useController({control, name: 'weekdays'});
  return (
    <Field
      label="Days"
      hint={
        field.value.length === 0 ? 'With no fixed day, the driver opens it when needed.' : undefined
      }>
      <Row gap="xs">
        {WEEKDAY_NAMES.map((name, index) => {
          const weekday = index + 1;
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              hitSlop={spacing.xxs}
              onPress={() => field.onChange(toggleWeekday(field.value, weekday))}
              style={[styles.day, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {abbreviateWeekday(name)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(colors => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
