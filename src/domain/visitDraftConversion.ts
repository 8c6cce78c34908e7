import {millisecondsInHour} from 'date-fns/constants';

import type {CompletedVisit} from '../features/localEntries/entryTypes';
import type {VisitLineInputRequest} from '../services/generatedApi';
import {
  createDraft,
  type DraftLine,
  getDraftLines,
  hasDraftInput,
  isResend,
  type VisitDraft,
} from './visitDraft';
import {resolveShortages} from './visitDraftFills';

const STALE_DRAFT_AGE_MS = 4 * millisecondsInHour;

/** Whether the draft has been left for so long that the driver is no longer at the machine. */
export function isDraftStale(draft: VisitDraft, nowMs: number): boolean {
  const ageMs = nowMs - Date.parse(draft.updatedAt);
  return !isResend(draft) && hasDraftInput(draft) && ageMs > STALE_DRAFT_AGE_MS;
}

/** A stale draft is dated by its last edit, so that its counts do not override a later visit. */
export function getCompletionTime(draft: VisitDraft, nowMs: number): string {
  if (isDraftStale(draft, nowMs)) {
    return draft.updatedAt;
  }
  return draft.completedAt ?? new Date(nowMs).toISOString();
}

function createVisitLine(line: DraftLine): VisitLineInputRequest {
  return {
    slotId: line.slotId,
    productId: line.productId,
    isSwap: line.isSwap,
    swappedFromProductId: line.swappedFromProductId,
    expected: line.expected,
    counted: line.counted,
    removed: line.removed,
    removalReason: line.removed > 0 ? line.removalReason : null,
    filled: line.filled,
  };
}

export function createVisitFromDraft(draft: VisitDraft, completedAt: string): CompletedVisit {
  return {
    id: draft.id,
    kind: draft.kind,
    machine: draft.machine,
    machineId: draft.machine.id,
    kitId: draft.kitId,
    stockLimits: draft.stockLimits,
    startedAt: draft.startedAt,
    completedAt,
    note: draft.note.trim(),
    cashCollected: draft.cashCollected,
    photoIds: draft.photoIds,
    lines: getDraftLines(draft).map(createVisitLine),
  };
}

/** A visit that finishes no stop of the current kit, and records only what its own kit held. */
export function createVisitFromStaleDraft(draft: VisitDraft): CompletedVisit {
  const visit = createVisitFromDraft(resolveShortages(draft, 'noneLeft'), draft.updatedAt);
  return {...visit, kitId: null};
}

/** Keeps the draft's note, cash and photos, and drops its counts. */
export function createSkippedVisit(
  draft: VisitDraft,
  skipReason: string,
  nowMs: number,
): CompletedVisit {
  return {
    ...createVisitFromDraft(draft, new Date(nowMs).toISOString()),
    kind: 'skipped',
    skipReason,
    stockLimits: {},
    lines: [],
  };
}

function createDraftLine(line: VisitLineInputRequest): DraftLine {
  return {
    ...line,
    isSwap: line.isSwap ?? Boolean(line.swappedFromProductId),
    swappedFromProductId: line.swappedFromProductId ?? null,
    removalReason: line.removalReason ?? null,
    // The driver has left the machine, so a corrected count must not change what was loaded.
    fillChoice: {figure: 'added', value: line.filled},
    shortage: 0,
  };
}

/** Returns the draft for fixing a refused visit, with the visit's id and times. */
export function createDraftFromVisit(visit: CompletedVisit): VisitDraft {
  const {id, startedAt, machine, kitId, stockLimits} = visit;
  const kind = visit.kind === 'leveling' ? 'leveling' : 'service';
  return {
    ...createDraft(
      {id, kind, startedAt},
      {machine, kitId, stockLimits, kitStock: null, expectedLevels: {}},
    ),
    completedAt: visit.completedAt,
    linesBySlotId: Object.fromEntries(
      visit.lines.map(line => [line.slotId, createDraftLine(line)]),
    ),
    note: visit.note ?? '',
    cashCollected: visit.cashCollected ?? null,
    photoIds: visit.photoIds,
  };
}
