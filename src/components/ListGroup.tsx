import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../theme/metrics';
import {Card} from './Card';
import {Divider} from './Divider';

/** A card whose rows are separated by dividers. */
export function ListGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: {gap: 0, paddingVertical: spacing.xxs},
});
