import {type ReactElement, useEffect} from 'react';
import {Animated, Easing, useAnimatedValue, type ViewProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

const DURATION_MS = 180;
const DISTANCE = 32;

/** A view that fades and slides in when it mounts. It only fades if the user reduces motion. */
export function Entrance({style, ...viewProps}: ViewProps): ReactElement {
  const progress = useAnimatedValue(0);
  const distance = useReducedMotion() ? 0 : DISTANCE;

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress]);

  const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [distance, 0]});
  return (
    <Animated.View style={[style, {opacity: progress, transform: [{translateY}]}]} {...viewProps} />
  );
}
