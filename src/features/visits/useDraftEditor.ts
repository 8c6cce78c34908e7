import {useCallback, useEffect, useRef, useState} from 'react';

import {applyDraftEdit, type VisitDraft} from '../../domain/visitDraft';
import {useDevice} from '../../hooks/useDevice';
import {useMachine} from '../../hooks/useMachine';
import {useAppDispatch} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {useAppNavigation} from '../../navigation/rootStack';
import {saveVisitDraft} from '../drafts/draftThunks';
import type {CompletedVisit} from '../localEntries/entryTypes';
import {queueVisit} from '../uploads/uploadThunks';
import {closeVisitDraft, refreshDraft} from './visitThunks';

type EditDraft = (edit: (draft: VisitDraft) => VisitDraft) => VisitDraft;

export interface DraftEditor {
  draft: VisitDraft;
  /** Applies `edit` to the latest draft, stores the result and returns it. Its identity is stable. */
  editDraft: EditDraft;
  /** Queues the draft's visit. Resolves to false if the write fails or is already under way. */
  submitVisit: (visit: CompletedVisit) => Promise<boolean>;
  submitStatus: 'idle' | 'submitting' | 'failed';
}

export function useDraftEditor(initialDraft: VisitDraft): DraftEditor {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {clock, haptics} = useDevice();
  const machine = useMachine(initialDraft.machine.id).currentData;
  const today = useToday();
  const [draft, setDraft] = useState(initialDraft);
  const [submitStatus, setSubmitStatus] = useState<DraftEditor['submitStatus']>('idle');
  // Refs, because a second tap can arrive before the first one has rendered.
  const latestDraft = useRef(initialDraft);
  const isSubmitting = useRef(false);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(closeVisitDraft(draft.id))),
    [dispatch, draft.id, navigation],
  );

  // A stop is open during the drive to it, while its machine or the date may change.
  useEffect(() => {
    if (machine && !isSubmitting.current) {
      latestDraft.current = dispatch(refreshDraft(latestDraft.current, machine));
      setDraft(latestDraft.current);
    }
  }, [dispatch, machine, today]);

  const editDraft = useCallback<EditDraft>(
    edit => {
      if (!isSubmitting.current) {
        const timestamp = new Date(clock.getTime()).toISOString();
        latestDraft.current = applyDraftEdit(latestDraft.current, edit, timestamp);
        setDraft(latestDraft.current);
        setSubmitStatus('idle');
        dispatch(saveVisitDraft(latestDraft.current));
      }
      return latestDraft.current;
    },
    [clock, dispatch],
  );

  async function submitVisit(visit: CompletedVisit): Promise<boolean> {
    if (isSubmitting.current) {
      return false;
    }
    isSubmitting.current = true;
    setSubmitStatus('submitting');
    if (await dispatch(queueVisit(visit))) {
      haptics.playFeedback('success');
      return true;
    }
    haptics.playFeedback('error');
    isSubmitting.current = false;
    setSubmitStatus('failed');
    return false;
  }

  return {draft, editDraft, submitVisit, submitStatus};
}
