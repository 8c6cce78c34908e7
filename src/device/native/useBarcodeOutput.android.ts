import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {BarcodeListener} from './useBarcodeOutput';

const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'itf', 'code-128'];

/** Android scans with ML Kit, which react-native.config.js keeps out of the iOS build. */
export function useBarcodeOutput(onBarcode: BarcodeListener): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: codes => codes.forEach(code => onBarcode(code.rawValue, code.format)),
    // The error concerns one frame, and the next frame is scanned as usual.
    onError: error => console.warn('Barcode detection failed', error),
  });
}
