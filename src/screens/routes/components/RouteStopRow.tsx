import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Sortable, {useItemContext} from 'react-native-sortables';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {Touchable} from '../../../components/Touchable';
import type {RouteMachine} from '../../../services/generatedApi';
import {CONTROL_HEIGHT, radius, shadows} from '../../../theme/metrics';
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
        <ListRow
          title={machine.name}
          subtitle={machine.locationText}
          leading={<IconTile text={String(stopNumber)} />}
          trailing={machine.archived && <Badge label="Archived" tone="neutral" />}
        />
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
  button: {flex: 1, paddingLeft: 14},
  handle: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', width: CONTROL_HEIGHT},
}));
