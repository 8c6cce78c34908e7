import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {BrandScreen} from '../../components/accounts/BrandScreen';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ErrorNotice} from '../../components/ErrorNotice';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {TextButton} from '../../components/TextButton';
import {emailSchema} from '../../domain/accountSchemas';
import {EMAIL_ERROR_MESSAGES} from '../../features/accounts/accountErrors';
import {selectIsSessionExpired} from '../../features/session/sessionSelectors';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/rootStack';
import {setFormErrors} from '../../services/errorMessages';
import {useSendSignInLinkMutation} from '../../services/generatedApi';

const signInSchema = z.object({email: emailSchema});

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [sendSignInLink] = useSendSignInLinkMutation();
  const form = useForm({resolver: zodResolver(signInSchema), defaultValues: {email: ''}});
  const {errors, isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async input => {
    try {
      await sendSignInLink({signInLinkInputRequest: input}).unwrap();
      navigation.navigate('CheckMail', input);
    } catch (error) {
      setFormErrors(form, error, EMAIL_ERROR_MESSAGES);
    }
  });

  return (
    <BrandScreen title="Sign in" message="We’ll e-mail you a link. No password needed.">
      {isSessionExpired && (
        <Notice
          tone="warning"
          message="You were signed out. Work that is saved on this phone uploads when you sign in again."
        />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice message={errors.root?.message} />
      <Button
        label={errors.root ? 'Try again' : 'Send sign-in link'}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <AppText variant="secondary" color="textMuted" align="center">
        New here? The same link gets you started.
      </AppText>
      <TextButton
        label="I have a sign-in code"
        onPress={() => navigation.navigate('CheckMail', {})}
      />
    </BrandScreen>
  );
}
