import {type ReactElement, useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {getVerifyErrorMessages} from '../../features/accounts/accountErrors';
import {signInWithLink} from '../../features/accounts/accountThunks';
import {selectToken} from '../../features/session/sessionSelectors';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {getErrorDetails, hasErrorCode} from '../../services/apiError';
import {getErrorMessage} from '../../services/errorMessages';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {DeactivatedSheet} from './components/DeactivatedSheet';

type LinkState = {status: 'confirming' | 'verifying'} | {status: 'failed'; error: unknown};

interface SignInLinkSheetProps {
  token: string;
  onClose: () => void;
}

/** Verifies an opened link. While someone is signed in, it asks first. */
export function SignInLinkSheet({token, onClose}: SignInLinkSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const isSignedIn = useAppSelector(selectToken) !== null;
  const [state, setState] = useState<LinkState>({status: isSignedIn ? 'confirming' : 'verifying'});
  const verifyLink = (): void => setState({status: 'verifying'});

  useEffect(() => {
    if (state.status === 'verifying') {
      dispatch(signInWithLink({token})).catch(error => setState({status: 'failed', error}));
    }
  }, [dispatch, state.status, token]);

  if (state.status === 'confirming') {
    return (
      <ConfirmSheet
        title="You’re already signed in"
        message="Switch to the account that this link was sent to? Waiting uploads stay on this phone until their owner signs in again."
        confirm={{label: 'Switch account', onPress: verifyLink}}
        onCancel={onClose}
      />
    );
  }
  if (state.status !== 'failed') {
    return (
      <Sheet title="Signing you in…" onClose={onClose}>
        <ActivityIndicator
          aria-label="Signing you in"
          size="large"
          color={colors.accent}
          style={styles.spinner}
        />
      </Sheet>
    );
  }
  if (hasErrorCode(state.error, 'member_deactivated')) {
    return <DeactivatedSheet token={token} onClose={onClose} />;
  }
  const isTokenRefused = getErrorDetails(state.error).some(({attr}) => attr === 'token');
  return (
    <Sheet title="Couldn’t sign you in" onClose={onClose}>
      <Notice
        tone="danger"
        message={getErrorMessage(state.error, getVerifyErrorMessages('link'))}
      />
      {isTokenRefused ? (
        <Button label="OK" onPress={onClose} />
      ) : (
        <Button label="Try again" onPress={verifyLink} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: {paddingVertical: spacing.xxl},
});
