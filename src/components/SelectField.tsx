import type {ReactElement} from 'react';

import {AppText} from './AppText';
import {Field, type FieldProps, useFieldBoxStyles} from './Field';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Touchable} from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Shows the current choice; `onPress` opens its picker. */
export function SelectField({
  value,
  placeholder,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={[boxStyles.box, Boolean(fieldProps.error) && boxStyles.invalid]}>
        <Column isFlexible>
          <AppText color={value === undefined ? 'textMuted' : 'text'} numberOfLines={1}>
            {value ?? placeholder}
          </AppText>
        </Column>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </Field>
  );
}
