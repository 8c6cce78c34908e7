import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {Column, Row} from '../../../components/Stack';
import {createRange} from '../../../utils/numbers';

const BAR_HEIGHTS = [84, 100, 72, 128, 48, 32, 108];

export function SalesSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="md">
        <Row gap="md">
          {createRange(2).map(index => (
            <Column key={index} isFlexible>
              <Card>
                <SkeletonBlock width={32} height={32} />
                <SkeletonBlock width="80%" height={24} />
                <SkeletonBlock width="60%" height={10} />
              </Card>
            </Column>
          ))}
        </Row>
        <Card>
          <SkeletonBlock width="40%" height={14} />
          <Row style={styles.bars}>
            {BAR_HEIGHTS.map(height => (
              <SkeletonBlock key={height} width={26} height={height} />
            ))}
          </Row>
        </Card>
        <Card>
          <SkeletonBlock width="40%" height={14} />
          {createRange(3).map(index => (
            <SkeletonBlock key={index} height={32} />
          ))}
        </Card>
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  bars: {alignItems: 'flex-end', justifyContent: 'space-around', height: 168},
});
