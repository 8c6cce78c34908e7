import {createDraft, type VisitDraft} from '../../src/domain/visitDraft';
import type {Slot} from '../../src/services/generatedApi';
import {buildMachine, buildSlot, TEST_TIME} from './records';

/** A slot whose id is its code. */
export function buildCodedSlot(code: string, fields: Partial<Slot> = {}): Slot {
  return buildSlot({id: code, code, ...fields});
}

/** A blank draft of an unplanned service visit. */
export function buildDraft(slots: Slot[], fields: Partial<VisitDraft> = {}): VisitDraft {
  const draft = createDraft(
    {id: 'visit-1', kind: 'service', startedAt: TEST_TIME},
    {
      machine: buildMachine({slots}),
      expectedLevels: Object.fromEntries(slots.map(slot => [slot.id, slot.level])),
      kitId: null,
      kitStock: null,
      stockLimits: {},
    },
  );
  return {...draft, ...fields};
}
