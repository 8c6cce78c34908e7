import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Sortable, {useItemContext} from 'react-native-sortables';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Column} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import type {RouteMachine} from '../../../services/generatedApi';
import {CONTROL_HEIGHT, radius, shadows, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';

interface RouteStopRowProps {
  machine: RouteMachine;
  stopNumber: number;
  onPress: () => void;
}

export function RouteStopRow({machine, stopNumber, onPress}: RouteStopRowProps): ReactElement {
  const styles = useStyles();
  const {activationAnimationProgress} = useItemContext();
  const dragOpacity = useAnimatedStyle(() => ({opacity: activationAnimationProgress.value}));
  return (
    <Card style={styles.card}>
      <Animated.View style={[styles.dragOutline, dragOpacity]} />
      <Touchable
        accessibilityHint="Moves or removes this stop"
        onPress={() => onPress()}
        style={styles.button}>
        <IconTile text={String(stopNumber)} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {machine.name}
          </AppText>
          {machine.locationText ? (
            <AppText variant="secondary" color="textMuted" numberOfLines={1}>
              {machine.locationText}
            </AppText>
          ) : null}
        </Column>
        {machine.archived && <Badge label="Archived" tone="neutral" />}
      </Touchable>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-three" size={24} color="textMuted" />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {flexDirection: 'row', gap: 0, padding: 0},
  dragOutline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: 14,
  },
  handle: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', width: CONTROL_HEIGHT},
}));
