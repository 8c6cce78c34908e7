import type {ReactElement} from 'react';

import {Notice} from '../../../components/Notice';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {WRITE_FAILED_MESSAGE} from '../../../features/visits/visitMessages';
import type {SlotActions} from '../useSlotActions';
import {StockNotice} from './StockNotice';

const NEXT_STEP_BY_ACTION = {
  fill: 'then set its fill',
  swap: 'then swap it',
  remove: 'bad ones included',
};

interface PadNoticeProps {
  editor: DraftEditor;
  actions: SlotActions;
}

/** The one message above the pad. */
export function PadNotice({editor, actions}: PadNoticeProps): ReactElement | null {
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
  return openAction?.type === 'fill' ? null : <StockNotice editor={editor} actions={actions} />;
}
