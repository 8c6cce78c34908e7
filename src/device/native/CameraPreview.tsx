import type {ReactElement} from 'react';
import {StyleSheet, useAppState} from 'react-native';
import {Camera, type CameraOutput} from 'react-native-vision-camera';

interface CameraPreviewProps {
  output: CameraOutput;
  onUnavailable: () => void;
}

/** The back camera, which is released while the app is not in the foreground. */
export function CameraPreview({output, onUnavailable}: CameraPreviewProps): ReactElement {
  return (
    <Camera
      device="back"
      isActive={useAppState() === 'active'}
      outputs={[output]}
      onError={onUnavailable}
      enableNativeTapToFocusGesture
      // Android's default SurfaceView ignores the rounded corners and the animation of a sheet.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}
