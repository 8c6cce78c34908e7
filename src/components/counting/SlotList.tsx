import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {getProductIdToLoad} from '../../domain/kitLines';
import {groupSlotsByRow} from '../../domain/slotCodes';
import {getDraftLines, getLastEditedSlotId, type VisitDraft} from '../../domain/visitDraft';
import {isOutOfStock} from '../../domain/visitDraftFills';
import {selectProductsById} from '../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../hooks/useStore';
import type {Slot} from '../../services/generatedApi';
import {spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Row} from '../Stack';
import {type SlotControl, SlotControlTitles} from './SlotControls';
import {SlotRow} from './SlotRow';
import {useIsCompact} from './useIsCompact';
import {useScrollToRow} from './useScrollToRow';

const CODE_COLUMN_MAX_LENGTH = 3;

interface SlotListProps {
  draft: VisitDraft;
  /** The slot whose fill is being entered. It is highlighted instead of the draft's active slot. */
  fillSlotId?: string;
  /** Must keep its identity, or every tap renders every row. */
  onPress: (slot: Slot, control: SlotControl) => void;
  gutter?: number;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A machine's slots by shelf. Not virtualized, so that any row can be measured and scrolled to. */
export function SlotList({
  draft,
  fillSlotId,
  onPress,
  gutter,
  header,
  footer,
}: SlotListProps): ReactElement {
  const productsById = useAppSelector(selectProductsById);
  const {slots} = draft.machine;
  const shelves = useMemo(() => groupSlotsByRow(slots), [slots]);
  const isCodeInline =
    useIsCompact() || slots.some(slot => slot.code.length > CODE_COLUMN_MAX_LENGTH);
  const activeSlotId = fillSlotId ?? draft.activeSlotId;
  const activeControl = fillSlotId ? 'fill' : 'count';
  // A new visit stays at the top until the first tap, so that the header can be read.
  const [initialUpdatedAt] = useState(draft.updatedAt);
  const isUntouched = draft.updatedAt === initialUpdatedAt && getDraftLines(draft).length === 0;
  const visibleSlotId = isUntouched ? undefined : (activeSlotId ?? getLastEditedSlotId(draft));
  const {scrollRef, contentRef, rowRef, ...scrollHandlers} = useScrollToRow(visibleSlotId);

  function renderRow(slot: Slot, index: number, shelfSlots: Slot[]): ReactElement {
    const line = draft.linesBySlotId[slot.id];
    return (
      <SlotRow
        key={slot.id}
        ref={slot.id === visibleSlotId ? rowRef : undefined}
        kind={draft.kind}
        slot={slot}
        line={line}
        expected={draft.expectedLevels[slot.id] ?? 0}
        isOutOfStock={isOutOfStock(draft, line?.productId ?? getProductIdToLoad(slot))}
        productsById={productsById}
        activeControl={slot.id === activeSlotId ? activeControl : null}
        isFirst={index === 0}
        isLast={index === shelfSlots.length - 1}
        isCodeInline={isCodeInline}
        onPress={onPress}
      />
    );
  }

  return (
    <ScrollView ref={scrollRef} {...scrollHandlers}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, {paddingHorizontal: gutter}]}>
        {header}
        {shelves.map((shelf, shelfIndex) => (
          <View key={shelfIndex}>
            <Row style={styles.shelfTitle}>
              <AppText role="heading" variant="label" color="textMuted">
                {shelf.label ? `Row ${shelf.label}` : 'Slots'}
              </AppText>
              <SlotControlTitles kind={draft.kind} />
            </Row>
            {shelf.slots.map(renderRow)}
          </View>
        ))}
        {footer}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.md},
  shelfTitle: {
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingBottom: 6,
    paddingLeft: spacing.md,
  },
});
