import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';

import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {Row} from '../../../components/Stack';
import {NAME_MAX_LENGTH} from '../../../domain/limits';
import {formatMoneyInput} from '../../../domain/money';
import {createOptionalMoneySchema} from '../../../domain/moneySchema';
import {nameSchema} from '../../../domain/nameSchema';
import {useMembership} from '../../../hooks/useMembership';
import {setFormErrors} from '../../../services/errorMessages';
import {type ImportJob, usePreviewImportMutation} from '../../../services/generatedApi';

const NUMBER_FORMATS = [
  {decimalSeparator: '.', label: '1,250.50'},
  {decimalSeparator: ',', label: '1.250,50'},
] as const;

const baseSchema = z.object({
  defaultCapacity: z
    .string()
    .trim()
    .regex(/^([1-9]\d?)?$/, 'Enter a whole number from 1 to 99.')
    .transform(text => (text ? Number(text) : null)),
  defaultWarehouseName: nameSchema,
  decimalSeparator: z.enum(['.', ',']).nullable(),
});

interface DefaultsSheetProps {
  job: ImportJob;
  onClose: () => void;
}

export function DefaultsSheet({job, onClose}: DefaultsSheetProps): ReactElement {
  const {currency} = useMembership().organization;
  const [previewImport] = usePreviewImportMutation();
  const form = useForm({
    resolver: zodResolver(baseSchema.extend({defaultPrice: createOptionalMoneySchema(currency)})),
    defaultValues: {
      defaultPrice: formatMoneyInput(job.defaultPrice, currency),
      defaultCapacity: job.defaultCapacity?.toString() ?? '',
      defaultWarehouseName: job.defaultWarehouseName,
      decimalSeparator: job.decimalSeparator,
    },
  });
  const {control} = form;
  const {errors, isDirty, isSubmitting} = form.formState;
  const {field: separatorField} = useController({control, name: 'decimalSeparator'});

  const submitForm = form.handleSubmit(options =>
    previewImport({id: job.id, importOptionsInputRequest: options})
      .unwrap()
      .then(onClose, error => setFormErrors(form, error)),
  );

  return (
    <FormSheet
      title="Defaults"
      subtitle="For what is new, where your file gives no value."
      isDirty={isDirty}
      error={errors.root?.message}
      submit={{label: 'Show preview', isLoading: isSubmitting, onPress: submitForm}}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="defaultPrice"
        label="Price of new products"
        placeholder="Optional"
        hint={`In ${currency}. You can change each one later.`}
        inputMode="decimal"
      />
      {job.kind === 'machines' && (
        <>
          <FormTextField
            control={control}
            name="defaultCapacity"
            label="Capacity of new slots"
            placeholder="Optional"
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="defaultWarehouseName"
            label="Warehouse of new machines"
            hint="A new name adds that warehouse."
            maxLength={NAME_MAX_LENGTH}
          />
        </>
      )}
      <Field label="Number format" hint="Only needed for amounts such as 1,250 or 1.250.">
        <Row role="radiogroup" aria-label="Number format">
          {NUMBER_FORMATS.map(({decimalSeparator, label}) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={separatorField.value === decimalSeparator}
              onPress={() => separatorField.onChange(decimalSeparator)}
            />
          ))}
        </Row>
      </Field>
    </FormSheet>
  );
}
