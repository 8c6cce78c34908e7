import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {formatMoneyInput} from '../../domain/money';
import {createOptionalMoneySchema} from '../../domain/moneySchema';
import {useMembership} from '../../hooks/useMembership';
import {FormSheet} from '../FormSheet';
import {FormTextField} from '../FormTextField';

interface CashSheetProps {
  initialAmount: string | null;
  hint: string;
  error?: string;
  /** Receives null for a blank field. */
  onSave: (amount: string | null) => void | Promise<void>;
  onClose: () => void;
}

export function CashSheet({
  initialAmount,
  hint,
  error,
  onSave,
  onClose,
}: CashSheetProps): ReactElement {
  const {currency} = useMembership().organization;
  const form = useForm({
    resolver: zodResolver(z.object({amount: createOptionalMoneySchema(currency)})),
    defaultValues: {amount: formatMoneyInput(initialAmount, currency)},
  });
  const {isDirty, isSubmitting} = form.formState;
  const submitForm = form.handleSubmit(({amount}) => onSave(amount));

  return (
    <FormSheet
      title="Cash collected"
      isDirty={isDirty}
      error={error}
      submit={{label: 'Save amount', isLoading: isSubmitting, onPress: submitForm}}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="amount"
        label={`Amount in ${currency}`}
        hint={hint}
        placeholder={formatMoneyInput('0', currency)}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
