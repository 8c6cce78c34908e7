import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {radius} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {Divider} from './Divider';

interface ListGroupItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row's share of a ListGroup card, for a virtualized List without row gaps. */
export function ListGroupItem({index, itemCount, children}: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  item: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
