import {type ReactElement, useEffect, useImperativeHandle, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {InputBox} from '../../src/components/InputBox';
import type {BarcodeScannerProps, Camera, PhotoCameraProps} from '../../src/device/DeviceServices';
import type {DeviceControls} from './deviceControls';
import {type FileHost, PHOTO_PREFIX} from './files';
import {assertWritable, type Disk} from './storage';

export function createCamera(disk: Disk, fileHost: FileHost, controls: DeviceControls): Camera {
  function PhotoCamera({ref}: PhotoCameraProps): ReactElement {
    const [uri] = useState(fileHost.createPhoto);
    useImperativeHandle(ref, () => ({
      async takePhoto(photoId) {
        assertWritable(controls.settings);
        disk.set(PHOTO_PREFIX + photoId, uri);
      },
    }));
    return <Image source={{uri}} style={StyleSheet.absoluteFill} />;
  }

  function BarcodeScanner({onScan}: BarcodeScannerProps): ReactElement {
    useEffect(() => controls.barcodeScans.subscribe(onScan), [onScan]);
    return (
      <View style={styles.scanner}>
        <InputBox
          aria-label="Simulated barcode"
          placeholder="Type a barcode, then Enter"
          onSubmitEditing={event => onScan(event.nativeEvent.text)}
        />
      </View>
    );
  }

  return {PhotoCamera, BarcodeScanner};
}

const styles = StyleSheet.create({
  scanner: {flex: 1, justifyContent: 'center', padding: 56},
});
