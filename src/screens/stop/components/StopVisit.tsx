import type {ReactElement} from 'react';

import {SlotList} from '../../../components/counting/SlotList';
import {useIsCompact} from '../../../components/counting/useIsCompact';
import {HeaderProgress} from '../../../components/HeaderProgress';
import {Screen} from '../../../components/Screen';
import {
  getCountableSlots,
  getDraftLines,
  hasDraftInput,
  isResend,
  type VisitDraft,
} from '../../../domain/visitDraft';
import {useDraftEditor} from '../../../features/visits/useDraftEditor';
import {getProgressLabel} from '../../../features/visits/visitMessages';
import {spacing} from '../../../theme/metrics';
import {formatInteger} from '../../../utils/formatNumbers';
import {sumBy} from '../../../utils/numbers';
import {useSlotActions} from '../useSlotActions';
import {useStopSubtitle} from '../useStopSubtitle';
import {DiscardButton} from './DiscardButton';
import {RemoveSheet} from './RemoveSheet';
import {SkipButton} from './SkipButton';
import {StaleDraftSheet} from './StaleDraftSheet';
import {StopNotices} from './StopNotices';
import {StopPanel} from './StopPanel';
import {SwapSheet} from './SwapSheet';

export function StopVisit({initialDraft}: {initialDraft: VisitDraft}): ReactElement {
  const editor = useDraftEditor(initialDraft);
  const {draft} = editor;
  const actions = useSlotActions(editor);
  const {openAction, startAction, closeAction} = actions;
  const subtitle = useStopSubtitle(draft);
  const gutter = useIsCompact() ? spacing.sm : spacing.lg;
  const lines = getDraftLines(draft);

  return (
    <Screen
      title={draft.machine.name}
      subtitle={subtitle}
      actions={!isResend(draft) && <SkipButton editor={editor} />}
      headerContent={
        <HeaderProgress
          label={getProgressLabel(draft)}
          detail={`${formatInteger(sumBy(lines, line => Math.max(line.filled, 0)))} to add`}
          value={lines.length}
          total={getCountableSlots(draft).length}
        />
      }>
      <SlotList
        draft={draft}
        fillSlotId={openAction?.type === 'fill' ? openAction.slot.id : undefined}
        onPress={startAction}
        gutter={gutter}
        header={<StopNotices draft={draft} />}
        footer={hasDraftInput(draft) && <DiscardButton draft={draft} />}
      />
      <StopPanel editor={editor} actions={actions} />
      {openAction?.type === 'swap' && (
        <SwapSheet editor={editor} slot={openAction.slot} onClose={closeAction} />
      )}
      {openAction?.type === 'remove' && (
        <RemoveSheet editor={editor} slot={openAction.slot} onClose={closeAction} />
      )}
      <StaleDraftSheet editor={editor} />
    </Screen>
  );
}
