import {type ReactElement, useCallback} from 'react';

import {CountPad} from '../../components/counting/CountPad';
import {SlotList} from '../../components/counting/SlotList';
import {Divider} from '../../components/Divider';
import {FormSheet} from '../../components/FormSheet';
import {Notice} from '../../components/Notice';
import {Column} from '../../components/Stack';
import {findInvalidSlot, hasDraftInput, type VisitDraft} from '../../domain/visitDraft';
import {createVisitFromDraft, getCompletionTime} from '../../domain/visitDraftConversion';
import {countSlot} from '../../domain/visitDraftEdits';
import {discardVisitDraft} from '../../features/drafts/draftThunks';
import {useDraftEditor} from '../../features/visits/useDraftEditor';
import {getProgressLabel, WRITE_FAILED_MESSAGE} from '../../features/visits/visitMessages';
import {useDevice} from '../../hooks/useDevice';
import {useAppDispatch} from '../../hooks/useStore';
import {useToast} from '../../hooks/useToast';
import type {Slot} from '../../services/generatedApi';

interface LevelingDraftSheetProps {
  initialDraft: VisitDraft;
  onClose: () => void;
}

export function LevelingDraftSheet({initialDraft, onClose}: LevelingDraftSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const {clock} = useDevice();
  const showToast = useToast();
  const editor = useDraftEditor(initialDraft);
  const {draft, editDraft, submitVisit, submitStatus} = editor;

  const activateSlot = useCallback(
    (slot: Slot) => editDraft(current => ({...current, activeSlotId: slot.id})),
    [editDraft],
  );

  async function saveLevels(): Promise<void> {
    if (await submitVisit(createVisitFromDraft(draft, getCompletionTime(draft, clock.getTime())))) {
      showToast({message: 'Levels saved'});
      onClose();
    }
  }

  function discardDraft(): void {
    dispatch(discardVisitDraft(draft.id));
    onClose();
  }

  return (
    <FormSheet
      isFullHeight
      title="Level stock"
      subtitle={getProgressLabel(draft)}
      isDirty={hasDraftInput(draft)}
      error={submitStatus === 'failed' ? WRITE_FAILED_MESSAGE : undefined}
      submit={{
        label: 'Save levels',
        isDisabled: !hasDraftInput(draft) || findInvalidSlot(draft) !== undefined,
        isLoading: submitStatus === 'submitting',
        onPress: saveLevels,
      }}
      onClose={discardDraft}>
      <Column isFlexible>
        <SlotList
          draft={draft}
          onPress={activateSlot}
          header={
            <Notice
              tone="accent"
              message="Leveling records no sales and adds no stock. Slots you don’t count stay as they are."
            />
          }
        />
        <Divider />
      </Column>
      <Column gap="sm">
        <CountPad
          editor={editor}
          onCount={(slot, counted) => editDraft(current => countSlot(current, slot, counted))}
        />
      </Column>
    </FormSheet>
  );
}
