import {v4 as createUuid} from 'uuid';

import {
  createDraft,
  findInvalidSlot,
  hasDraftInput,
  resumeDraft,
  type VisitDraft,
} from '../../domain/visitDraft';
import {createDraftFromVisit, createSkippedVisit} from '../../domain/visitDraftConversion';
import type {Machine} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import {selectVisitDraft} from '../drafts/draftSelectors';
import {discardVisitDraft, saveVisitDraft} from '../drafts/draftThunks';
import {selectMachine} from '../snapshot/snapshotSelectors';
import {selectLocalVisit} from '../uploads/uploadSelectors';
import {queueVisit} from '../uploads/uploadThunks';
import {selectDraftContext, selectMachineDraft, selectSupplyingKit} from './visitSelectors';

interface DraftRequest {
  machine: Machine;
  kind: VisitDraft['kind'];
  kitId?: string;
}

/** Returns the machine's stored draft, or a new one, which is stored with its first edit. */
export function openVisitDraft({machine, kind, kitId}: DraftRequest): AppThunk<VisitDraft> {
  return (_dispatch, getState, {device}) => {
    const state = getState();
    const nowMs = device.clock.getTime();
    // "Visit now" during a started route fills from its kit, and completes a stop at the machine.
    const startedKit = kind === 'service' ? selectSupplyingKit(state, machine.id) : null;
    const context = selectDraftContext(state, machine, kitId ?? startedKit?.id ?? null, nowMs);
    const storedDraft = selectMachineDraft(state, machine.id, kind);
    return storedDraft
      ? resumeDraft(storedDraft, context)
      : createDraft({id: createUuid(), kind, startedAt: new Date(nowMs).toISOString()}, context);
  };
}

/** Returns `draft` with the current state of `machine` and of its kit. */
export function refreshDraft(draft: VisitDraft, machine: Machine): AppThunk<VisitDraft> {
  return (_dispatch, getState, {device}) =>
    resumeDraft(
      draft,
      selectDraftContext(getState(), machine, draft.kitId, device.clock.getTime()),
    );
}

/** Returns the stored draft or the refused visit with `visitId` as a draft, or else null. */
export function resumeVisit(visitId: string): AppThunk<VisitDraft | null> {
  return (dispatch, getState) => {
    const state = getState();
    const visit = selectLocalVisit(state, visitId);
    const storedDraft =
      selectVisitDraft(state, visitId) ??
      (visit?.syncState === 'failed' ? createDraftFromVisit(visit) : null);
    if (!storedDraft) {
      return null;
    }
    const machine = selectMachine(state, storedDraft.machine.id) ?? storedDraft.machine;
    const draft = dispatch(refreshDraft(storedDraft, machine));
    return {...draft, activeSlotId: findInvalidSlot(draft)?.id ?? draft.activeSlotId};
  };
}

/** Records that the driver has left the draft, which is deleted if nothing was entered. */
export function closeVisitDraft(visitId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectVisitDraft(getState(), visitId);
    if (draft) {
      dispatch(
        hasDraftInput(draft)
          ? saveVisitDraft({...draft, openView: null})
          : discardVisitDraft(visitId),
      );
    }
  };
}

interface SkipRequest {
  machine: Machine;
  kitId: string;
  reason: string;
}

/** Queues a skipped visit, and resolves to whether it reached the disk. A draft of the stop stays. */
export function skipStop({machine, kitId, reason}: SkipRequest): AppThunk<Promise<boolean>> {
  return (dispatch, getState, {device}) => {
    const nowMs = device.clock.getTime();
    const draft = createDraft(
      {id: createUuid(), kind: 'service', startedAt: new Date(nowMs).toISOString()},
      selectDraftContext(getState(), machine, kitId, nowMs),
    );
    return dispatch(queueVisit(createSkippedVisit(draft, reason, nowMs)));
  };
}
