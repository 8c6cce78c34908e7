import {buildCodedSlot, buildDraft} from '../../dev/testing/visitDrafts';
import {
  createDraftFromVisit,
  createSkippedVisit,
  createVisitFromDraft,
  getCompletionTime,
} from './visitDraftConversion';
import {countSlot, removeUnits, swapProduct} from './visitDraftEdits';

const A1 = buildCodedSlot('A1');
const A2 = buildCodedSlot('A2');
const COMPLETED_AT = '2027-01-11T14:50:00.000Z';
const NEXT_DAY_MS = Date.parse('2027-01-12T14:00:00Z');
const countedDraft = countSlot(buildDraft([A1, A2]), A1, 3);

test('only counted slots send a line', () => {
  expect(createVisitFromDraft(countedDraft, COMPLETED_AT).lines).toEqual([
    {
      slotId: 'A1',
      productId: 'product-1',
      isSwap: false,
      swappedFromProductId: null,
      expected: 8,
      counted: 3,
      removed: 0,
      removalReason: null,
      filled: 7,
    },
  ]);
});

test('a removal of 0 sends no reason', () => {
  const draft = removeUnits(countedDraft, A1, {removed: 0, removalReason: 'expired'});

  expect(createVisitFromDraft(draft, COMPLETED_AT).lines[0]?.removalReason).toBeNull();
});

test('a skipped visit keeps the note and the photos, and has no lines', () => {
  const draft = {...countedDraft, note: 'Gate locked ', photoIds: ['photo-1']};

  expect(createSkippedVisit(draft, 'No access', NEXT_DAY_MS)).toMatchObject({
    kind: 'skipped',
    skipReason: 'No access',
    note: 'Gate locked',
    photoIds: ['photo-1'],
    lines: [],
  });
});

describe('the completion time', () => {
  test('is the current time', () => {
    expect(getCompletionTime(countedDraft, Date.parse(COMPLETED_AT))).toBe(COMPLETED_AT);
  });

  test('of a count from the day before is that of the count', () => {
    expect(getCompletionTime(countedDraft, NEXT_DAY_MS)).toBe('2027-01-11T14:41:00Z');
  });

  test('of a stop that was only opened the day before is the current time', () => {
    expect(getCompletionTime(buildDraft([A1]), NEXT_DAY_MS)).toBe('2027-01-12T14:00:00.000Z');
  });
});

describe('the draft of a refused visit', () => {
  const swappedDraft = swapProduct(countedDraft, A1, {productId: 'product-2', removed: 2});
  const visit = createVisitFromDraft(
    {...swappedDraft, note: 'Door sticks', cashCollected: '12.50', photoIds: ['photo-1']},
    COMPLETED_AT,
  );

  test('converts back to the same visit, with its id and times', () => {
    const draft = createDraftFromVisit(visit);

    expect(createVisitFromDraft(draft, getCompletionTime(draft, NEXT_DAY_MS))).toEqual(visit);
  });

  test('keeps the loaded units when a count is corrected', () => {
    expect(countSlot(createDraftFromVisit(visit), A1, 2).linesBySlotId.A1?.filled).toBe(9);
  });
});
