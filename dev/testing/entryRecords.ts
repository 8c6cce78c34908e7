/** Builders of the entries that the app stores on the phone. */
import type {VisitDraft} from '../../src/domain/visitDraft';
import type {CompletedVisit} from '../../src/features/localEntries/entryTypes';
import type {VisitLineInputRequest} from '../../src/services/generatedApi';
import {buildMachine, buildSlot, TEST_TIME} from './records';
import {buildDraft} from './visitDrafts';

export function buildVisitLineInput(
  fields: Partial<VisitLineInputRequest> = {},
): VisitLineInputRequest {
  return {
    slotId: 'slot-1',
    productId: 'product-1',
    expected: 8,
    counted: 3,
    filled: 7,
    removed: 0,
    ...fields,
  };
}

export function buildCompletedVisit(fields: Partial<CompletedVisit> = {}): CompletedVisit {
  const {machine = buildMachine(), completedAt = TEST_TIME} = fields;
  return {
    id: 'visit-1',
    kind: 'service',
    machine,
    machineId: machine.id,
    kitId: null,
    startedAt: completedAt,
    completedAt,
    lines: [buildVisitLineInput()],
    photoIds: [],
    stockLimits: {},
    ...fields,
  };
}

export function buildVisitDraft(fields: Partial<VisitDraft> = {}): VisitDraft {
  return buildDraft([buildSlot()], fields);
}
