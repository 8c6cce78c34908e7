import {type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {selectSessionPhase} from '../../features/session/sessionSelectors';
import {restoreSession, signOut} from '../../features/session/sessionThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {getErrorMessage} from '../../services/errorMessages';
import {createStylesHook, useTheme} from '../../theme/useTheme';
import {Logo} from '../accounts/Logo';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {PlainScreen} from '../PlainScreen';
import {Column} from '../Stack';
import {SyncButton} from './SyncButton';

function LaunchState(): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Column gap="xl" isFlexible style={styles.launch}>
      <Logo height={120} />
      <ActivityIndicator aria-label="Opening Fillrun" color={colors.onHeader} />
    </Column>
  );
}

function StorageErrorState(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <PlainScreen>
      <EmptyState
        icon="phone-portrait-outline"
        tone="danger"
        title="Couldn’t open your saved work"
        message="Nothing was changed or deleted. Try again, and restart the phone if this keeps happening.">
        <Button label="Retry" icon="refresh" onPress={() => dispatch(restoreSession())} />
      </EmptyState>
    </PlainScreen>
  );
}

function FirstSyncErrorState({error}: {error: unknown}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <PlainScreen>
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Couldn’t download your data"
        message={`${getErrorMessage(error)} After this first download, your routes work without a signal.`}>
        <SyncButton label="Retry" icon="refresh" />
        <Button label="Sign out" variant="neutral" onPress={() => dispatch(signOut())} />
      </EmptyState>
    </PlainScreen>
  );
}

/** Shows `children` once it is known who is signed in and their data is on the phone. */
export function StartupGate({children}: {children: ReactNode}): ReactNode {
  const isStarting = useAppSelector(state => selectSessionPhase(state) === 'starting');
  const hasReadFailed = useAppSelector(state => state.session.storageStatus === 'failed');
  const pullError = useAppSelector(state => state.syncStatus.pullError);

  if (!isStarting) {
    return children;
  }
  if (hasReadFailed) {
    return <StorageErrorState />;
  }
  return pullError ? <FirstSyncErrorState error={pullError} /> : <LaunchState />;
}

const useStyles = createStylesHook(colors => ({
  launch: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header},
}));
