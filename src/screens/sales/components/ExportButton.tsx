import {type ReactElement, useState} from 'react';
import {ActivityIndicator} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useDevice} from '../../../hooks/useDevice';
import {useAppDispatch} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import {getRemoteFile} from '../../../services/remoteFiles';
import {MIN_TOUCH_SIZE, radius} from '../../../theme/metrics';
import {createStylesHook, useTheme} from '../../../theme/useTheme';
import {type SalesSelection, useSalesArgs} from '../salesSelection';

// As high as the chips beside it.
const BUTTON_SIZE = 36;

export function ExportButton({selection}: {selection: SalesSelection}): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const {sharing} = useDevice();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const args = useSalesArgs(selection);
  const [isExporting, setIsExporting] = useState(false);

  async function exportSales(): Promise<void> {
    setIsExporting(true);
    try {
      const file = dispatch(getRemoteFile('/sales/export', args));
      await sharing.shareCsv(`sales-${args.from}-to-${args.to}.csv`, file);
    } catch {
      showToast({message: 'Couldn’t export. Check your connection and try again.', isError: true});
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <Touchable
      aria-label="Export as CSV"
      aria-busy={isExporting}
      disabled={isExporting}
      hitSlop={(MIN_TOUCH_SIZE - BUTTON_SIZE) / 2}
      onPress={exportSales}
      style={styles.button}>
      {isExporting ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name="share-outline" size={18} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
