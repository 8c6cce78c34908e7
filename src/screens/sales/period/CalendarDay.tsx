import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CalendarProps, DateData} from 'react-native-calendars';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {useToday} from '../../../hooks/useToday';
import {MIN_TOUCH_SIZE, radius} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import {formatLocalDate} from '../../../utils/formatDates';

type CalendarDayProps = Pick<CalendarProps, 'marking' | 'state' | 'onPress'> & {date?: DateData};

export function CalendarDay({
  date,
  marking,
  state,
  onPress,
}: CalendarDayProps): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  if (!date) {
    return null;
  }
  const isBoundary = marking?.startingDay || marking?.endingDay;
  // The library calls the days of the adjacent months disabled, but they can be chosen.
  const color = state === 'disabled' ? 'textMuted' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-label={formatLocalDate(date.dateString, 'dayWithYear')}
      aria-checked={marking !== undefined}
      disabled={date.dateString > today}
      onPress={() => onPress?.(date)}
      style={[
        styles.cell,
        marking && styles.inPeriod,
        marking?.startingDay && styles.periodStart,
        marking?.endingDay && styles.periodEnd,
      ]}>
      <View
        style={[
          styles.day,
          date.dateString === today && styles.today,
          isBoundary && styles.boundary,
        ]}>
        <AppText
          variant={state === 'disabled' ? 'body' : 'bodyStrong'}
          color={isBoundary ? 'onPrimary' : color}>
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {alignSelf: 'stretch'},
  inPeriod: {backgroundColor: colors.accentTint},
  periodStart: {borderTopLeftRadius: radius.field, borderBottomLeftRadius: radius.field},
  periodEnd: {borderTopRightRadius: radius.field, borderBottomRightRadius: radius.field},
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.field,
  },
  today: {borderWidth: 1, borderColor: colors.primary},
  boundary: {backgroundColor: colors.primary},
}));
