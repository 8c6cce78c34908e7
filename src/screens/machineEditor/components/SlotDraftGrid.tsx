import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {SlotGrid} from '../../../components/machines/SlotGrid';
import {isSwapPlanned, type SlotDraft} from '../../../domain/slotDrafts';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {spacing} from '../../../theme/metrics';
import {clampNumber} from '../../../utils/numbers';
import type {SlotEditor} from '../useSlotEditor';
import {SlotDraftTile} from './SlotDraftTile';

interface SlotDraftGridProps {
  editor: SlotEditor;
  toolbar: ReactNode;
}

/** The editor's slots, which scroll to keep the selected one in view. */
export function SlotDraftGrid({editor, toolbar}: SlotDraftGridProps): ReactElement {
  const productsById = useAppSelector(selectProductsById);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const selectedTileRef = useRef<ComponentRef<typeof View>>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const selectedCode = editor.selectedSlot?.code;

  useEffect(() => {
    if (contentRef.current && viewportHeight > 0) {
      selectedTileRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const margin = Math.min(height, viewportHeight - height) / 2;
        const minOffset = top + height + margin - viewportHeight;
        scrollViewRef.current?.scrollTo({
          y: clampNumber(offsetRef.current, minOffset, top - margin),
        });
      });
    }
  }, [selectedCode, viewportHeight]);

  function renderSlot(slot: SlotDraft): ReactElement {
    const isSelected = slot.code === selectedCode;
    return (
      <View ref={isSelected ? selectedTileRef : undefined} style={styles.tile}>
        <SlotDraftTile
          code={slot.code}
          // A product that was just created has no name here until the next pull.
          productName={slot.productId && (productsById[slot.productId]?.name ?? 'New product')}
          capacity={slot.capacity}
          isSelected={isSelected}
          isSwapPlanned={isSwapPlanned(slot)}
          isInvalid={editor.getSlotError(slot) !== undefined}
          onSelect={editor.selectSlot}
        />
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={100}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}>
      <View ref={contentRef} style={styles.content}>
        {toolbar}
        <SlotGrid slots={editor.slots} renderSlot={renderSlot} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
  tile: {flexGrow: 1},
});
