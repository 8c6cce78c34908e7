import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {BARCODE_MAX_LENGTH} from '../../domain/barcodes';
import {NAME_MAX_LENGTH} from '../../domain/limits';
import {useMembership} from '../../hooks/useMembership';
import type {ProductInputRequest} from '../../services/generatedApi';
import {FormTextField} from '../FormTextField';
import {Column, Row} from '../Stack';
import type {ProductFormValues} from './productForm';
import {ScanButton} from './ScanButton';

interface ProductFieldsProps {
  form: UseFormReturn<ProductFormValues, unknown, ProductInputRequest>;
}

export function ProductFields({form}: ProductFieldsProps): ReactElement {
  const {currency} = useMembership().organization;
  const {control} = form;
  const initialValues = form.formState.defaultValues;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Brand, flavor and size"
        maxLength={NAME_MAX_LENGTH}
        autoFocus={!initialValues?.name}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <Row gap="md" style={styles.amounts}>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="price"
            label="Price"
            hint={`Per unit, in ${currency}`}
            inputMode="decimal"
            autoFocus={Boolean(initialValues?.name) && !initialValues?.price}
          />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="cost"
            label="Cost"
            placeholder="Optional"
            hint="Shows your profit"
            inputMode="decimal"
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="barcode"
        label="Barcode"
        placeholder="Optional"
        maxLength={BARCODE_MAX_LENGTH}
        inputMode="numeric"
        accessory={
          <ScanButton
            onScan={barcode =>
              form.setValue('barcode', barcode, {shouldDirty: true, shouldValidate: true})
            }
          />
        }
      />
      <FormTextField
        control={control}
        name="caseSize"
        label="Units per case"
        placeholder="Optional"
        hint="Kits then list cases plus singles."
        inputMode="numeric"
      />
    </>
  );
}

const styles = StyleSheet.create({
  amounts: {alignItems: 'flex-start'},
});
