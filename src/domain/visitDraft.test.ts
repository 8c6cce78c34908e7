import {buildCodedSlot, buildDraft} from '../../dev/testing/visitDrafts';
import {
  applyDraftEdit,
  findInvalidSlot,
  hasDraftInput,
  resumeDraft,
  type VisitDraft,
} from './visitDraft';
import {countSlot} from './visitDraftEdits';

const A1 = buildCodedSlot('A1');
const A2 = buildCodedSlot('A2');

function getContext({machine, expectedLevels, kitId, kitStock, stockLimits}: VisitDraft) {
  return {machine, expectedLevels, kitId, kitStock, stockLimits};
}

test('a new draft has no counts', () => {
  expect(buildDraft([A1]).linesBySlotId).toEqual({});
});

test('a new draft points at the first slot that has a product', () => {
  expect(buildDraft([{...A1, productId: null}, A2]).activeSlotId).toBe('A2');
});

test.each([
  [{note: ' '}, false],
  [{note: 'Door sticks'}, true],
  [{cashCollected: '0.00'}, true],
  [{photoIds: ['photo-1']}, true],
])('hasDraftInput of %j is %s', (fields, expected) => {
  expect(hasDraftInput(buildDraft([A1], fields))).toBe(expected);
});

test('a visit starts with its first entry', () => {
  let draft = buildDraft([A1, A2]);

  draft = applyDraftEdit(draft, current => countSlot(current, A1, 3), '2027-01-11T15:00:00Z');
  draft = applyDraftEdit(draft, current => countSlot(current, A2, 3), '2027-01-11T15:01:00Z');

  expect(draft).toMatchObject({
    startedAt: '2027-01-11T15:00:00Z',
    updatedAt: '2027-01-11T15:01:00Z',
  });
});

describe('resumeDraft', () => {
  test('keeps a counted slot that has been archived', () => {
    const draft = resumeDraft(countSlot(buildDraft([A1, A2]), A1, 3), getContext(buildDraft([A2])));

    expect(draft.machine.slots.map(slot => slot.code)).toEqual(['A1', 'A2']);
  });

  test('moves the pad off an uncounted slot that has been archived', () => {
    expect(resumeDraft(buildDraft([A1, A2]), getContext(buildDraft([A2]))).activeSlotId).toBe('A2');
  });

  test('checks earlier fills against a lowered capacity', () => {
    const context = getContext(buildDraft([{...A1, capacity: 8}]));

    const draft = resumeDraft(countSlot(buildDraft([A1]), A1, 3), context);

    expect(findInvalidSlot(draft)?.code).toBe('A1');
  });

  test('drops the stock limits of another kit', () => {
    const storedDraft = buildDraft([A1], {kitId: 'kit-1', stockLimits: {'product-1': 0}});

    const draft = resumeDraft(storedDraft, getContext(buildDraft([A1], {kitId: 'kit-2'})));

    expect(draft.stockLimits).toEqual({});
  });
});
