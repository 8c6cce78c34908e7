import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {SLOT_CODE_MAX_LENGTH} from '../../../domain/slotCodes';
import type {SlotDraft} from '../../../domain/slotDrafts';
import {findSlotByCode} from '../../../domain/slotLayouts';
import {MACHINE_ERROR_MESSAGES} from '../machineForm';

interface SlotCodeSheetProps {
  title: string;
  submitLabel: string;
  initialCode: string;
  /** The slots whose codes are taken. */
  otherSlots: readonly SlotDraft[];
  /** Called before `onClose`. */
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function SlotCodeSheet({
  title,
  submitLabel,
  initialCode,
  otherSlots,
  onSubmit,
  onClose,
}: SlotCodeSheetProps): ReactElement {
  const codeSchema = z
    .string()
    .trim()
    .min(1, 'Enter a code.')
    .refine(code => !findSlotByCode(otherSlots, code), MACHINE_ERROR_MESSAGES.duplicate_slot_code);
  const form = useForm({
    resolver: zodResolver(z.object({code: codeSchema})),
    defaultValues: {code: initialCode},
  });
  const submitForm = form.handleSubmit(({code}) => {
    onSubmit(code);
    onClose();
  });

  return (
    <FormSheet
      title={title}
      isDirty={form.formState.isDirty}
      submit={{label: submitLabel, onPress: submitForm}}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint="As printed on the machine, such as A1 or 101."
        maxLength={SLOT_CODE_MAX_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
