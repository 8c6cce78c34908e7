import {type ReactElement, useRef} from 'react';

import type {BarcodeScannerProps} from '../DeviceServices';
import {CameraPreview} from './CameraPreview';
import {expandUpcE} from './upcE';
import {useBarcodeOutput} from './useBarcodeOutput';

export function BarcodeScanner({onScan, onUnavailable}: BarcodeScannerProps): ReactElement {
  // The camera reports a barcode again in every frame.
  const hasScanned = useRef(false);
  const output = useBarcodeOutput((value, format) => {
    if (value && !hasScanned.current) {
      hasScanned.current = true;
      onScan(format === 'upc-e' ? expandUpcE(value) : value);
    }
  });
  return <CameraPreview output={output} onUnavailable={onUnavailable} />;
}
