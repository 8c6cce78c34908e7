import type {ReactElement} from 'react';

import {TextButton} from '../../../components/TextButton';
import {EMAIL_ERROR_MESSAGES} from '../../../features/accounts/accountErrors';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../services/errorMessages';
import {useSendSignInLinkMutation} from '../../../services/generatedApi';

export function ResendButton({email}: {email: string}): ReactElement {
  const showToast = useToast();
  const [sendSignInLink, {isLoading}] = useSendSignInLinkMutation();

  async function resendLink(): Promise<void> {
    const {error} = await sendSignInLink({signInLinkInputRequest: {email}});
    showToast(
      error
        ? {message: getErrorMessage(error, EMAIL_ERROR_MESSAGES), isError: true}
        : {message: 'We sent a new link. Check your spam folder too.'},
    );
  }

  return <TextButton label="Send again" isDisabled={isLoading} onPress={resendLink} />;
}
