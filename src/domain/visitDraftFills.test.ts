import {buildCodedSlot, buildDraft} from '../../dev/testing/visitDrafts';
import {getDraftLines, type VisitDraft} from './visitDraft';
import {
  chooseFill,
  clearSlot,
  countSlot,
  markNoneLeft,
  swapProduct,
  undoLastStep,
} from './visitDraftEdits';
import {
  getShortages,
  inheritStockLimits,
  resolveShortages,
  setStockAnswer,
} from './visitDraftFills';

const A1 = buildCodedSlot('A1', {productId: 'cola'});
const A2 = buildCodedSlot('A2', {productId: 'cola'});
const A3 = buildCodedSlot('A3', {productId: 'cola'});
const blankDraft = buildDraft([A1, A2, A3], {kitStock: {cola: 9}});
const coveredDraft = countSlot(blankDraft, A1, 3);
const shortDraft = countSlot(coveredDraft, A2, 5);

function getFills(draft: VisitDraft) {
  return getDraftLines(draft).map(line => line.filled);
}

test('a fill that the kit covers has no shortage', () => {
  expect([...getShortages(coveredDraft)]).toEqual([]);
});

test('default fills beyond the kit add up to a shortage', () => {
  expect([...getShortages(countSlot(shortDraft, A3, 6))]).toEqual([['cola', 7]]);
});

test('a corrected count releases its units to a short slot', () => {
  expect([...getShortages(countSlot(shortDraft, A1, 5))]).toEqual([['cola', 1]]);
});

test('a cleared count releases its units to a short slot', () => {
  expect([...getShortages(clearSlot(shortDraft, A1))]).toEqual([]);
});

test('a short line keeps its identity while other slots are counted', () => {
  expect(countSlot(shortDraft, A3, 6).linesBySlotId.A2).toBe(shortDraft.linesBySlotId.A2);
});

test('a stop without a kit has no shortage', () => {
  expect([...getShortages(countSlot({...blankDraft, kitStock: null}, A1, 0))]).toEqual([]);
});

test('a fill that the driver entered is no shortage', () => {
  expect([...getShortages(chooseFill(shortDraft, A2, {figure: 'added', value: 5}))]).toEqual([]);
});

test('a swap to a product that is not in the kit is a shortage', () => {
  const draft = swapProduct(coveredDraft, A1, {productId: 'tea', removed: 3});

  expect([...getShortages(draft)]).toEqual([['tea', 10]]);
});

describe('"None left"', () => {
  const draft = setStockAnswer(shortDraft, 'cola', 'noneLeft');

  test('lowers the short fill to the last units, and later fills to 0', () => {
    expect(getFills(countSlot(draft, A3, 1))).toEqual([7, 2, 0]);
  });

  test('keeps the last units for a slot that is counted again', () => {
    expect(getFills(countSlot(undoLastStep(draft), A2, 4))).toEqual([7, 2]);
  });

  test('is reverted by an answer that there are spares', () => {
    expect(getFills(setStockAnswer(draft, 'cola', 'hasSpares'))).toEqual([7, 5]);
  });

  test('drops a default fill that the kit should have covered', () => {
    expect(getFills(countSlot(markNoneLeft(coveredDraft, A1), A2, 5))).toEqual([0, 0]);
  });

  test('keeps a fill that the driver entered', () => {
    const filledDraft = chooseFill(coveredDraft, A1, {figure: 'added', value: 4});

    expect(getFills(countSlot(markNoneLeft(filledDraft, A1), A2, 5))).toEqual([4, 0]);
  });
});

test('spares confirm the short fill and later ones', () => {
  const draft = countSlot(resolveShortages(shortDraft, 'hasSpares'), A3, 1);

  expect(getFills(draft)).toEqual([7, 5, 9]);
  expect([...getShortages(draft)]).toEqual([]);
});

test('a stop inherits the latest answer about each product', () => {
  const limits = inheritStockLimits([
    {stockLimits: {cola: null, tea: null}},
    {stockLimits: {cola: 9}},
  ]);

  expect(limits).toEqual({cola: 0, tea: null});
});
