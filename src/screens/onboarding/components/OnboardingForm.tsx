import type {ReactElement, ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {Button} from '../../../components/Button';
import {DiscardGuard} from '../../../components/DiscardGuard';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {ACCOUNT_ERROR_MESSAGES} from '../../../features/accounts/accountErrors';
import {useAppDispatch} from '../../../hooks/useStore';
import {setFormErrors} from '../../../services/errorMessages';
import {pullChanges} from '../../../sync/pullChanges';

interface OnboardingFormProps<Values extends FieldValues, Input> {
  title: string;
  subtitle: string;
  form: UseFormReturn<Values, unknown, Input>;
  submitLabel: string;
  sendRequest: (input: Input) => Promise<{error?: unknown}>;
  children: ReactNode;
}

/** A form whose request makes the user a member. The pull after it opens the tabs. */
export function OnboardingForm<Values extends FieldValues, Input>({
  form,
  submitLabel,
  sendRequest,
  children,
  ...headerProps
}: OnboardingFormProps<Values, Input>): ReactElement {
  const dispatch = useAppDispatch();
  const {errors, isDirty, isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async input => {
    const {error} = await sendRequest(input);
    if (error) {
      setFormErrors(form, error, ACCOUNT_ERROR_MESSAGES);
    }
    // Also after an error: the request may have succeeded and only its response been lost.
    await dispatch(pullChanges());
  });

  return (
    <Screen {...headerProps}>
      <ScrollBody>
        <ErrorNotice message={errors.root?.message} />
        {children}
        <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      </ScrollBody>
      <DiscardGuard isDirty={isDirty && !isSubmitting} />
    </Screen>
  );
}
