import {type ReactElement, useState} from 'react';
import {Keyboard, View} from 'react-native';

import {useDevice} from '../../hooks/useDevice';
import {CONTROL_HEIGHT, radius} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {IconButton} from '../IconButton';
import {Sheet} from '../Sheet';
import {CameraGate} from './CameraGate';

/** Opens the barcode scanner. Sized to be the `accessory` of a text or search field. */
export function ScanButton({onScan}: {onScan: (barcode: string) => void}): ReactElement {
  const styles = useStyles();
  const {camera, haptics} = useDevice();
  const [isScanning, setIsScanning] = useState(false);

  function startScanning(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function handleScan(barcode: string): void {
    haptics.playFeedback('success');
    setIsScanning(false);
    onScan(barcode);
  }

  return (
    <View>
      <IconButton
        icon="barcode-outline"
        label="Scan barcode"
        size={CONTROL_HEIGHT}
        onPress={startScanning}
      />
      {isScanning && (
        <Sheet
          title="Scan barcode"
          subtitle="Hold the barcode inside the frame."
          onClose={() => setIsScanning(false)}>
          <CameraGate aspectRatio={1} fallbackHint="You can also close this and type instead.">
            {onUnavailable => (
              <>
                <camera.BarcodeScanner onScan={handleScan} onUnavailable={onUnavailable} />
                <View style={styles.frame} />
              </>
            )}
          </CameraGate>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    position: 'absolute',
    top: '28%',
    bottom: '28%',
    left: '10%',
    right: '10%',
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
}));
