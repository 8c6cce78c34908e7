import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {IconButton} from '../../../components/IconButton';
import {formatMoneyInput} from '../../../domain/money';
import {createOptionalMoneySchema} from '../../../domain/moneySchema';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {useMembership} from '../../../hooks/useMembership';
import {formatMoney} from '../../../utils/formatNumbers';

function CashSheet({editor, onClose}: {editor: DraftEditor; onClose: () => void}): ReactElement {
  const {currency} = useMembership().organization;
  const form = useForm({
    resolver: zodResolver(z.object({cashCollected: createOptionalMoneySchema(currency)})),
    defaultValues: {cashCollected: formatMoneyInput(editor.draft.cashCollected, currency)},
  });

  const submitForm = form.handleSubmit(({cashCollected}) => {
    editor.editDraft(draft => ({...draft, cashCollected}));
    onClose();
  });

  return (
    <FormSheet
      title="Cash collected"
      isDirty={form.formState.isDirty}
      submit={{label: 'Save amount', onPress: submitForm}}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="cashCollected"
        label={`Amount in ${currency}`}
        hint="What you took out of the machine. Leave it blank if you took nothing."
        placeholder={formatMoneyInput('0', currency)}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}

export function CashButton({editor, size}: {editor: DraftEditor; size: number}): ReactElement {
  const {currency} = useMembership().organization;
  const [isEditing, setIsEditing] = useState(false);
  const {cashCollected} = editor.draft;
  return (
    <>
      <IconButton
        icon={cashCollected ? 'cash' : 'cash-outline'}
        label={
          cashCollected
            ? `Cash collected: ${formatMoney(cashCollected, currency)}`
            : 'Cash collected'
        }
        size={size}
        variant={cashCollected ? 'primary' : 'secondary'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <CashSheet editor={editor} onClose={() => setIsEditing(false)} />}
    </>
  );
}
