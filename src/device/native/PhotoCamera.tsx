import {type ReactElement, useImperativeHandle} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';

import type {PhotoCameraProps} from '../DeviceServices';
import {CameraPreview} from './CameraPreview';
import {savePhoto} from './photoFiles';

export function PhotoCamera({ref, onUnavailable}: PhotoCameraProps): ReactElement {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async takePhoto(photoId) {
      const photo = await output.capturePhoto({}, {});
      try {
        await savePhoto(photoId, await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return <CameraPreview output={output} onUnavailable={onUnavailable} />;
}
