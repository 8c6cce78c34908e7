import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';

import {WRITE_FAILED_MESSAGE} from '../../features/visits/visitMessages';
import {Chip} from '../Chip';
import {FormSheet} from '../FormSheet';
import {FormTextField} from '../FormTextField';
import {Row} from '../Stack';

const COMMON_REASONS = ['Site closed', 'No access', 'Out of order', 'Out of stock', 'Out of time'];
const REASON_MAX_LENGTH = 200;

const skipSchema = z.object({reason: z.string().trim().min(1, 'Choose a reason or type one.')});

interface SkipReasonSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Resolves to false if the skip could not be stored, which the sheet then shows. */
  onSkip: (reason: string) => Promise<boolean>;
  onClose: () => void;
  /** Shown above the reasons. */
  children?: ReactNode;
}

export function SkipReasonSheet({
  title,
  message,
  confirmLabel,
  onSkip,
  onClose,
  children,
}: SkipReasonSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(skipSchema),
    defaultValues: {reason: ''},
    // The keyboard would cover the chips, which are the quicker answer.
    shouldFocusError: false,
  });
  const {errors, isDirty, isSubmitting} = form.formState;
  const currentReason = useWatch({control: form.control, name: 'reason'});

  const submitForm = form.handleSubmit(async ({reason}) => {
    if (!(await onSkip(reason))) {
      form.setError('root', {message: WRITE_FAILED_MESSAGE});
    }
  });

  return (
    <FormSheet
      title={title}
      subtitle={message}
      isDirty={isDirty && !COMMON_REASONS.includes(currentReason)}
      error={errors.root?.message}
      submit={{label: confirmLabel, isLoading: isSubmitting, onPress: submitForm}}
      onClose={onClose}>
      {children}
      <Row isWrapping role="radiogroup" aria-label="Common reasons">
        {COMMON_REASONS.map(reason => (
          <Chip
            key={reason}
            role="radio"
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => form.setValue('reason', reason, {shouldValidate: true})}
          />
        ))}
      </Row>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Or type your own"
        maxLength={REASON_MAX_LENGTH}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
