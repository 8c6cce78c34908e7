import {useRecyclingState} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {spacing} from '../theme/metrics';
import {Button, type ButtonProps} from './Button';

interface SwipeRowProps {
  /** The row closes when this changes, as when a list recycles it for another item. */
  itemId: string;
  /** Revealed by a swipe to the left. The row's editor must offer the same action by tap. */
  action: ButtonProps;
  /** As a function, it can ignore a press while the action is revealed. */
  children: ReactNode | ((isRevealed: boolean) => ReactNode);
}

export function SwipeRow({itemId, action, children}: SwipeRowProps): ReactElement {
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View style={styles.action}>
          {isRevealed && (
            <Button
              isFlexible
              {...action}
              onPress={() => {
                swipeable.close();
                action.onPress();
              }}
            />
          )}
        </View>
      )}>
      {typeof children === 'function' ? children(isRevealed) : children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {flexDirection: 'row', width: 112, paddingLeft: spacing.sm},
});
