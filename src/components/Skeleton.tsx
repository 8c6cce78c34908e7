import {type ReactElement, type ReactNode, useEffect} from 'react';
import {Animated, type DimensionValue, useAnimatedValue, View} from 'react-native';

import {radius, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {createRange} from '../utils/numbers';
import {Card} from './Card';
import {Column, Row} from './Stack';

const PULSE = {duration: 700, useNativeDriver: true};

/** Pulses the SkeletonBlocks inside it and announces them as "Loading". */
export function Skeleton({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const opacity = useAnimatedValue(1);

  useEffect(() => {
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, {...PULSE, toValue: 0.5}),
        Animated.timing(opacity, {...PULSE, toValue: 1}),
      ]),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, {opacity}]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({width, height}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, {width, height}]} />;
}

export function ListSkeleton({rowCount = 5}: {rowCount?: number}): ReactElement {
  return (
    <Skeleton>
      {createRange(rowCount).map(index => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={40} height={40} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="65%" height={14} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  skeleton: {gap: spacing.sm},
  block: {borderRadius: radius.field, backgroundColor: colors.progressTrack},
}));
