import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {BrandScreen} from '../../components/accounts/BrandScreen';
import {Button} from '../../components/Button';
import {ErrorNotice} from '../../components/ErrorNotice';
import {FormTextField} from '../../components/FormTextField';
import {TextButton} from '../../components/TextButton';
import {linkCodeSchema} from '../../domain/accountSchemas';
import {getVerifyErrorMessages} from '../../features/accounts/accountErrors';
import {signInWithLink} from '../../features/accounts/accountThunks';
import {useAppDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/rootStack';
import {hasErrorCode} from '../../services/apiError';
import {setFormErrors} from '../../services/errorMessages';
import {DeactivatedSheet} from './components/DeactivatedSheet';
import {ResendButton} from './components/ResendButton';

const codeSchema = z.object({token: linkCodeSchema});

export function CheckMailScreen({navigation, route}: ScreenProps<'CheckMail'>): ReactElement {
  const {email} = route.params;
  const dispatch = useAppDispatch();
  const [deactivatedToken, setDeactivatedToken] = useState<string | null>(null);
  const form = useForm({resolver: zodResolver(codeSchema), defaultValues: {token: ''}});
  const {errors, isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async ({token}) => {
    try {
      await dispatch(signInWithLink({token}));
    } catch (error) {
      if (hasErrorCode(error, 'member_deactivated')) {
        setDeactivatedToken(token);
      } else {
        setFormErrors(form, error, getVerifyErrorMessages('code'));
      }
    }
  });

  return (
    <BrandScreen
      title="Check your mail"
      message={`Open the link that we sent to ${email ?? 'you'}, or type its code. It works for 15 minutes.`}
      links={
        <>
          <TextButton
            label={email ? 'Change e-mail' : 'Ask for a new link'}
            onPress={navigation.goBack}
          />
          {email ? <ResendButton email={email} /> : null}
        </>
      }>
      <FormTextField
        control={form.control}
        name="token"
        label="Code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice message={errors.root?.message} />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      {deactivatedToken !== null && (
        <DeactivatedSheet token={deactivatedToken} onClose={() => setDeactivatedToken(null)} />
      )}
    </BrandScreen>
  );
}
