import {buildCodedSlot, buildDraft} from '../../dev/testing/visitDrafts';
import {findInvalidSlot} from './visitDraft';
import {
  addPhoto,
  cancelSwap,
  chooseFill,
  clearSlot,
  countRemainingAsFull,
  countSlot,
  removeUnits,
  swapProduct,
  undoLastStep,
} from './visitDraftEdits';

const A1 = buildCodedSlot('A1');
const A2 = buildCodedSlot('A2', {productId: null, level: 0});
const A3 = buildCodedSlot('A3', {capacity: 8});
const blankDraft = buildDraft([A1, A2, A3]);
const countedDraft = countSlot(blankDraft, A1, 4);

describe('count', () => {
  test('fills to capacity by default', () => {
    expect(countedDraft.linesBySlotId.A1).toMatchObject({expected: 8, counted: 4, filled: 6});
  });

  test('fills nothing in a leveling visit', () => {
    const draft = countSlot({...blankDraft, kind: 'leveling'}, A1, 4);

    expect(draft.linesBySlotId.A1?.filled).toBe(0);
  });

  test('moves the pad past a slot without a product', () => {
    expect(countedDraft.activeSlotId).toBe('A3');
  });

  test('returns to an uncounted slot after the last one', () => {
    expect(countSlot(blankDraft, A3, 4).activeSlotId).toBe('A1');
  });

  test('points at no slot once all are counted', () => {
    expect(countSlot(countedDraft, A3, 4).activeSlotId).toBeNull();
  });

  test('of the remaining slots as full fills nothing and leaves other counts', () => {
    expect(Object.values(countRemainingAsFull(countedDraft).linesBySlotId)).toMatchObject([
      {slotId: 'A1', counted: 4, filled: 6},
      {slotId: 'A3', counted: 8, filled: 0},
    ]);
  });
});

describe('undo', () => {
  test('blanks the last count and points at its slot', () => {
    expect(undoLastStep(countedDraft)).toEqual(blankDraft);
  });

  test('restores the count that a recount replaced', () => {
    const draft = countSlot(countSlot(countedDraft, A3, 1), A1, 9);

    expect(undoLastStep(draft).linesBySlotId.A1).toMatchObject({counted: 4, filled: 6});
  });

  test('skips a slot that was cleared', () => {
    const draft = clearSlot(countSlot(countedDraft, A3, 1), A3);

    expect(undoLastStep(draft).linesBySlotId).toEqual({});
  });
});

describe('fill', () => {
  test.each([
    ['level', 7, 3],
    ['added', 2, 2],
  ] as const)('a %s of %i on a count of 4 fills %i', (figure, value, filled) => {
    expect(chooseFill(countedDraft, A1, {figure, value}).linesBySlotId.A1?.filled).toBe(filled);
  });

  test.each([
    ['level', 7, 6],
    ['added', 2, 2],
  ] as const)('a recount to 1 keeps the chosen %s of %i', (figure, value, filled) => {
    const draft = countSlot(chooseFill(countedDraft, A1, {figure, value}), A1, 1);

    expect(draft.linesBySlotId.A1?.filled).toBe(filled);
  });

  test.each([
    ['added', 7],
    ['level', 3],
  ] as const)('a %s of %i on a count of 4 of 10 is invalid', (figure, value) => {
    expect(findInvalidSlot(chooseFill(countedDraft, A1, {figure, value}))?.code).toBe('A1');
  });

  test('needs a count', () => {
    expect(chooseFill(blankDraft, A1, {figure: 'added', value: 2}).linesBySlotId).toEqual({});
  });
});

describe('removal', () => {
  const draft = removeUnits(countedDraft, A1, {removed: 3, removalReason: 'expired'});

  test('is refilled', () => {
    expect(draft.linesBySlotId.A1?.filled).toBe(9);
  });

  test('never exceeds a recount', () => {
    expect(countSlot(draft, A1, 2).linesBySlotId.A1?.removed).toBe(2);
  });

  test('loses its reason when a swap removes more', () => {
    const line = swapProduct(draft, A1, {productId: 'product-2', removed: 4}).linesBySlotId.A1;

    expect(line?.removalReason).toBeNull();
  });
});

describe('swap', () => {
  const swappedDraft = swapProduct(countedDraft, A1, {productId: 'product-2', removed: 4});

  test('fills the emptied slot with the new product', () => {
    expect(swappedDraft.linesBySlotId.A1).toMatchObject({
      productId: 'product-2',
      swappedFromProductId: 'product-1',
      counted: 4,
      removed: 4,
      filled: 10,
    });
  });

  test('keeps the original product through a second swap', () => {
    const draft = swapProduct(swappedDraft, A1, {productId: 'product-3', removed: 4});

    expect(draft.linesBySlotId.A1?.swappedFromProductId).toBe('product-1');
  });

  test('still empties the slot after a recount', () => {
    expect(countSlot(swappedDraft, A1, 6).linesBySlotId.A1?.removed).toBe(6);
  });

  test('needs a count', () => {
    const draft = swapProduct(blankDraft, A1, {productId: 'product-2', removed: 0});

    expect(draft.linesBySlotId).toEqual({});
  });

  test('loads a slot without a product as a swap from null', () => {
    const draft = swapProduct(blankDraft, A2, {productId: 'product-2', removed: 0});

    expect(draft.linesBySlotId.A2).toMatchObject({
      isSwap: true,
      swappedFromProductId: null,
      counted: 0,
      filled: 10,
    });
  });

  test('can be cancelled without losing the count', () => {
    expect(cancelSwap(swappedDraft, A1)).toEqual(countedDraft);
  });
});

test('a sixth photo is not added', () => {
  const draft = ['1', '2', '3', '4', '5', '6'].reduce(addPhoto, blankDraft);

  expect(draft.photoIds).toEqual(['1', '2', '3', '4', '5']);
});
