import type {ReactElement} from 'react';
import {View} from 'react-native';

import {radius} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {Icon} from './Icon';

/** The box of a checkbox. The surrounding control has the role and handles the press. */
export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radius.badge,
  },
  checked: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
