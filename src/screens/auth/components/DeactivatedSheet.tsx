import type {ReactElement} from 'react';

import {DestructiveSheet} from '../../../components/accounts/DestructiveSheet';
import {getVerifyErrorMessages} from '../../../features/accounts/accountErrors';
import {signInWithLink} from '../../../features/accounts/accountThunks';
import {useAppDispatch} from '../../../hooks/useStore';

interface DeactivatedSheetProps {
  /** The link's token, which the refusal has left valid. */
  token: string;
  onClose: () => void;
}

export function DeactivatedSheet({token, onClose}: DeactivatedSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <DestructiveSheet
      title="Your access is turned off"
      message="Ask a manager to restore it, then sign in again. Or leave this organization for good, to join another or delete your account. Work that this phone hasn’t uploaded is then lost."
      confirmLabel="Leave for good"
      errorMessages={getVerifyErrorMessages('link')}
      onConfirm={() => dispatch(signInWithLink({token, leaveIfDeactivated: true}))}
      onClose={onClose}
    />
  );
}
