import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import type {ButtonProps} from '../../../components/Button';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {NAME_MAX_LENGTH} from '../../../domain/limits';
import {nameSchema} from '../../../domain/nameSchema';
import {ACCOUNT_ERROR_MESSAGES} from '../../../features/accounts/accountErrors';
import {setFormErrors} from '../../../services/errorMessages';

const formSchema = z.object({name: nameSchema});

interface NameSheetProps {
  title: string;
  label?: string;
  initialName?: string;
  submitButton?: Pick<ButtonProps, 'label' | 'variant'>;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

export function NameSheet({
  title,
  label = 'Name',
  initialName = '',
  submitButton = {label: 'Save'},
  onSubmit,
  onClose,
  children,
}: NameSheetProps): ReactElement {
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {name: initialName}});
  const {errors, isDirty, isSubmitting} = form.formState;
  const submitForm = form.handleSubmit(({name}) =>
    onSubmit(name).then(onClose, error => setFormErrors(form, error, ACCOUNT_ERROR_MESSAGES)),
  );

  return (
    <FormSheet
      title={title}
      isDirty={isDirty}
      error={errors.root?.message}
      submit={{...submitButton, isLoading: isSubmitting, onPress: submitForm}}
      onClose={onClose}>
      {children}
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        maxLength={NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
