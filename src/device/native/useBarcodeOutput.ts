import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// iOS reports UPC-A as EAN-13 with a leading 0.
const FORMATS: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e', 'itf-14', 'code-128'];

export type BarcodeListener = (value: string | undefined, format: string) => void;

/** iOS scans with AVFoundation. Android uses useBarcodeOutput.android.ts. */
export function useBarcodeOutput(onBarcode: BarcodeListener): CameraOutput {
  return useObjectOutput({
    types: FORMATS,
    onObjectsScanned: objects =>
      objects.filter(isScannedCode).forEach(code => onBarcode(code.value, code.type)),
  });
}
