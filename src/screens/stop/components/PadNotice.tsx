import {type ReactElement, useState} from 'react';

import {Notice} from '../../../components/Notice';
import type {VisitDraft} from '../../../domain/visitDraft';
import {isDraftStale} from '../../../domain/visitDraftConversion';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {WRITE_FAILED_MESSAGE} from '../../../features/visits/visitMessages';
import {useDevice} from '../../../hooks/useDevice';
import {useMembership} from '../../../hooks/useMembership';
import {formatTimestamp} from '../../../utils/formatDates';
import type {SlotActions} from '../useSlotActions';
import {DiscardDraftSheet} from './DiscardDraftSheet';
import {StockNotice} from './StockNotice';

const NEXT_STEP_BY_ACTION = {
  fill: 'then set its fill',
  swap: 'then swap it',
  remove: 'bad ones included',
};

function StaleDraftNotice({draft}: {draft: VisitDraft}): ReactElement {
  const {timeZone} = useMembership().organization;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={`Unfinished visit from ${formatTimestamp(draft.updatedAt, 'dayWithTime', timeZone)}.`}
        action={{label: 'Discard', onPress: () => setIsConfirming(true)}}
      />
      {isConfirming && <DiscardDraftSheet draft={draft} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}

interface PadNoticeProps {
  editor: DraftEditor;
  actions: SlotActions;
}

/** The one message above the pad. */
export function PadNotice({editor, actions}: PadNoticeProps): ReactElement | null {
  const {clock} = useDevice();
  const {openAction, pendingAction} = actions;
  if (pendingAction) {
    const {slot, type} = pendingAction;
    return (
      <Notice tone="accent" message={`Count ${slot.code} first, ${NEXT_STEP_BY_ACTION[type]}.`} />
    );
  }
  if (editor.submitStatus === 'failed') {
    return <Notice tone="danger" message={WRITE_FAILED_MESSAGE} />;
  }
  if (isDraftStale(editor.draft, clock.getTime())) {
    return <StaleDraftNotice draft={editor.draft} />;
  }
  return openAction?.type === 'fill' ? null : <StockNotice editor={editor} actions={actions} />;
}
