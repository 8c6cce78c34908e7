import {type ReactElement, useRef, useState} from 'react';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {Notice} from '../../../components/Notice';
import {Column} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import type {PhotoCameraHandle} from '../../../device/DeviceServices';
import {useDevice} from '../../../hooks/useDevice';
import {radius, shadows, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';

const SHUTTER_SIZE = 72;

interface ViewfinderProps {
  /** Called once the photo's file is on the phone. */
  onPhoto: (photoId: string) => void;
  onUnavailable: () => void;
}

/** The camera's picture with its shutter button. */
export function Viewfinder({onPhoto, onUnavailable}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const {camera, haptics} = useDevice();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'failed'>('idle');

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) {
      return;
    }
    const photoId = createUuid();
    setStatus('capturing');
    try {
      await cameraRef.current.takePhoto(photoId);
      haptics.playFeedback('tick');
      setStatus('idle');
      onPhoto(photoId);
    } catch {
      haptics.playFeedback('error');
      setStatus('failed');
    }
  }

  return (
    <>
      <camera.PhotoCamera ref={cameraRef} onUnavailable={onUnavailable} />
      <Column gap="md" style={styles.controls}>
        {status === 'failed' && (
          <Notice
            tone="danger"
            message="That photo wasn’t saved. Check that your phone has free storage, then try again."
          />
        )}
        <Touchable
          aria-label="Take photo"
          disabled={status === 'capturing'}
          onPress={takePhoto}
          style={styles.shutter}>
          <View style={styles.shutterCenter} />
        </Touchable>
      </Column>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  controls: {position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.lg},
  shutter: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onPrimary,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
    boxShadow: shadows.floating,
  },
  shutterCenter: {flex: 1, borderRadius: radius.pill, backgroundColor: colors.onPrimary},
}));
