import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {formatMoneyInput} from '../../domain/money';
import {useMembership} from '../../hooks/useMembership';
import type {MachinePrice} from '../../services/generatedApi';
import {formatMoney} from '../../utils/formatNumbers';
import {AppText} from '../AppText';
import {InputBox} from '../InputBox';
import {Column, Row} from '../Stack';

interface MachinePriceFieldProps {
  /** A form whose field names are product ids. */
  control: Control<Record<string, string>, unknown, Record<string, string | null>>;
  price: MachinePrice;
}

export function MachinePriceField({control, price}: MachinePriceFieldProps): ReactElement {
  const {currency} = useMembership().organization;
  const {field, fieldState} = useController({control, name: price.productId, defaultValue: ''});
  return (
    <Row gap="md">
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {price.productName}
        </AppText>
        {fieldState.error ? (
          <AppText role="alert" variant="secondaryStrong" color="danger">
            {fieldState.error.message}
          </AppText>
        ) : (
          <AppText variant="secondary" color="textMuted">
            Usually {formatMoney(price.productPrice, currency)}
          </AppText>
        )}
      </Column>
      <Column style={styles.input}>
        <InputBox
          ref={field.ref}
          aria-label={`Price of ${price.productName}`}
          placeholder={formatMoneyInput(price.productPrice, currency)}
          inputMode="decimal"
          selectTextOnFocus
          value={field.value}
          isInvalid={fieldState.invalid}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {width: 112},
});
