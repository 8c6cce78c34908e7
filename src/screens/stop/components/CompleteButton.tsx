import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {findInvalidSlot, isResend, type VisitDraft} from '../../../domain/visitDraft';
import {createVisitFromDraft, getCompletionTime} from '../../../domain/visitDraftConversion';
import {needsConfirmation} from '../../../domain/visitDraftFills';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {useDevice} from '../../../hooks/useDevice';
import {useFinishStop} from '../useFinishStop';
import type {SlotActions} from '../useSlotActions';
import {CompletionSheet} from './CompletionSheet';

interface CompleteButtonProps {
  editor: DraftEditor;
  actions: SlotActions;
  isCompact: boolean;
}

/** Completes the visit, unless a slot is invalid or a question is still open. */
export function CompleteButton({editor, actions, isCompact}: CompleteButtonProps): ReactElement {
  const {clock, haptics} = useDevice();
  const finishStop = useFinishStop(editor);
  const [isAsking, setIsAsking] = useState(false);
  const {draft, submitStatus} = editor;

  function completeVisit(answeredDraft: VisitDraft): void {
    setIsAsking(false);
    finishStop(createVisitFromDraft(answeredDraft, getCompletionTime(draft, clock.getTime())));
  }

  function handlePress(): void {
    const invalidSlot = findInvalidSlot(draft);
    if (invalidSlot) {
      const counted = draft.linesBySlotId[invalidSlot.id]?.counted ?? 0;
      haptics.playFeedback('error');
      actions.startAction(invalidSlot, counted > invalidSlot.capacity ? 'count' : 'fill');
    } else if (needsConfirmation(draft)) {
      setIsAsking(true);
    } else {
      completeVisit(draft);
    }
  }

  return (
    <>
      <Button
        label={isResend(draft) ? 'Resend visit' : 'Complete visit'}
        isFlexible
        isCompact={isCompact}
        isDisabled={submitStatus === 'submitting'}
        onPress={handlePress}
      />
      {isAsking && (
        <CompletionSheet
          initialDraft={draft}
          onComplete={completeVisit}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
