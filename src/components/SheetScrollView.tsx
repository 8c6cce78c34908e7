import {type ComponentRef, type ReactElement, type ReactNode, useRef} from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import {spacing} from '../theme/metrics';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field in view while the keyboard shrinks the sheet, which iOS does not. */
export function SheetScrollView({contentStyle, children}: SheetScrollViewProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const focusedFieldRef = useRef<FocusEvent['target']>(null);
  const offsetRef = useRef(0);

  function revealFocusedField({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const field = focusedFieldRef.current;
    if (!field || typeof field === 'number' || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top + height + spacing.xl - layout.height, top);
      if (offsetRef.current < minOffset) {
        scrollRef.current?.scrollTo({y: minOffset, animated: false});
      }
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (offsetRef.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}>
      <View
        ref={contentRef}
        onFocus={event => (focusedFieldRef.current = event.target)}
        onBlur={() => (focusedFieldRef.current = null)}
        style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
