import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';

import {useDevice} from '../../hooks/useDevice';
import {radius} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';

type CameraStatus = 'requesting' | 'granted' | 'denied' | 'unavailable';

interface CameraGateProps {
  /** A sentence that says how to go on without the camera. */
  fallbackHint: string;
  /** The width of the viewfinder divided by its height. Without it, the view fills its parent. */
  aspectRatio?: number;
  /** Renders the camera view, once access is granted. */
  children: (onUnavailable: () => void) => ReactNode;
}

/** Asks for camera access, and explains a refusal or a camera that does not start. */
export function CameraGate({fallbackHint, aspectRatio, children}: CameraGateProps): ReactElement {
  const styles = useStyles();
  const {permissions} = useDevice();
  const [status, setStatus] = useState<CameraStatus>('requesting');

  useEffect(() => {
    if (status === 'requesting') {
      permissions.requestCamera().then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('unavailable'),
      );
    }
  }, [permissions, status]);

  const retryButton = (
    <Button label="Try again" variant="secondary" onPress={() => setStatus('requesting')} />
  );
  if (status === 'denied') {
    return (
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title="Camera access is off"
        message={`To turn it on, open your phone’s settings and allow Camera for Fillrun. ${fallbackHint}`}>
        <Button label="Open settings" onPress={() => permissions.openSystemSettings()} />
        {retryButton}
      </EmptyState>
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title="The camera didn’t start"
        message={`Another app may be using it. ${fallbackHint}`}>
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <View style={[styles.viewfinder, aspectRatio ? {aspectRatio} : styles.flexible]}>
      {status === 'granted' && children(() => setStatus('unavailable'))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  viewfinder: {overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.toast},
  flexible: {flex: 1},
}));
