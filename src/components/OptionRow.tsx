import type {ReactElement} from 'react';
import {View} from 'react-native';

import {radius, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One of the mutually exclusive options in a picker. */
export function OptionRow({isSelected, ...rowProps}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <ListRow
        role="radio"
        isChecked={isSelected}
        trailing={isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
        {...rowProps}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  option: {paddingHorizontal: spacing.md, borderRadius: radius.field},
  selected: {backgroundColor: colors.accentTint},
}));
