import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {type Toast, ToastContext} from '../hooks/useToast';
import {CONTROL_HEIGHT, radius, shadows, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {AppText} from './AppText';
import {Entrance} from './Entrance';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Touchable} from './Touchable';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and a floating button above it.
const BOTTOM_OFFSET = 148;
// Clears the screen's title.
const TOP_OFFSET = 56;

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Entrance
          style={[
            styles.toast,
            !toast.action && styles.inert,
            toast.isAtTop
              ? {top: insets.top + TOP_OFFSET}
              : {bottom: Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + spacing.lg)},
          ]}>
          <Row isFlexible style={styles.message}>
            <Icon
              name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              color={toast.isError ? 'levelEmpty' : 'levelHigh'}
            />
            <AppText variant="secondaryStrong" color="onPrimary" style={styles.text}>
              {toast.message}
            </AppText>
          </Row>
          {toast.action && (
            <Touchable onPress={handleActionPress} style={styles.action}>
              <AppText variant="bodyStrong" color="toastAction">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </Entrance>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.headerControl,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  inert: {pointerEvents: 'none'},
  message: {padding: spacing.md},
  text: {flex: 1},
  action: {justifyContent: 'center', paddingHorizontal: spacing.lg},
}));
