import {type ReactElement, type ReactNode, useState} from 'react';

import {findSlot} from '../../domain/visitDraft';
import {selectProductsById} from '../../features/snapshot/snapshotSelectors';
import type {DraftEditor} from '../../features/visits/useDraftEditor';
import {getProductName} from '../../features/visits/visitMessages';
import {useDevice} from '../../hooks/useDevice';
import {useAppSelector} from '../../hooks/useStore';
import type {Slot} from '../../services/generatedApi';
import {Icon} from '../Icon';
import {CountKeys} from './CountKeys';
import {PadHeader} from './PadHeader';
import {TwoDigitEntry} from './TwoDigitEntry';
import {useIsCompact} from './useIsCompact';

interface CountPadProps {
  editor: DraftEditor;
  onCount: (slot: Slot, counted: number) => void;
  /** A control beside the question. */
  action?: ReactNode;
}

/** Asks for the count of the draft's active slot. Its parent sets the gap between its parts. */
export function CountPad({editor, onCount, action}: CountPadProps): ReactElement {
  const {haptics} = useDevice();
  const isCompact = useIsCompact();
  const productsById = useAppSelector(selectProductsById);
  const [typedSlotId, setTypedSlotId] = useState<string | null>(null);
  const {draft} = editor;
  const slot = findSlot(draft, draft.activeSlotId);
  const title = `How many left in ${slot?.code}?`;

  function recordCount(counted: number): void {
    if (slot) {
      haptics.playFeedback('tick');
      setTypedSlotId(null);
      onCount(slot, counted);
    }
  }

  if (slot && slot.id === typedSlotId) {
    return (
      <TwoDigitEntry
        slot={slot}
        title={title}
        onCount={recordCount}
        onCancel={() => setTypedSlotId(null)}
      />
    );
  }
  return (
    <>
      {slot ? (
        <PadHeader
          title={title}
          subtitle={getProductName(productsById, slot.productId)}
          detail={
            isCompact || !slot.hasVisits ? `was ${slot.level}` : `${slot.level} after last visit`
          }>
          {action}
        </PadHeader>
      ) : (
        <PadHeader title="Nothing left to count" subtitle="Tap a count to change it">
          <Icon name="checkmark-circle" size={28} color="success" />
        </PadHeader>
      )}
      <CountKeys
        editor={editor}
        onCount={recordCount}
        onTypeCount={() => setTypedSlotId(draft.activeSlotId)}
      />
    </>
  );
}
