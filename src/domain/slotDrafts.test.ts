import {buildProduct, buildSlot} from '../../dev/testing/records';
import {
  applyToRow,
  assignProduct,
  convertToSlotDraft,
  convertToSlotInput,
  createSlotDraft,
  getQuantities,
  isSwapPlanned,
  rankProducts,
  setQuantities,
} from './slotDrafts';

const slotA1 = createSlotDraft('A1', 10);
const slotA2 = createSlotDraft('A2', 10);
const slotB1 = createSlotDraft('B1', 10);

describe('convertToSlotInput', () => {
  const savedSlot = convertToSlotDraft(buildSlot({plannedProductId: 'product-2'}));

  test('a saved slot sends neither its level nor an unchanged product', () => {
    expect(convertToSlotInput(savedSlot)).toEqual({
      id: 'slot-1',
      code: 'A1',
      capacity: 10,
      par: 10,
    });
  });

  test('cancelling a planned swap sends the current product', () => {
    expect(convertToSlotInput({...savedSlot, productId: 'product-1'}).productId).toBe('product-1');
  });

  test('a new slot without a product has no opening level', () => {
    expect(convertToSlotInput({...slotA1, level: 4}).level).toBe(0);
  });
});

test.each([true, false])(
  'another product is a planned swap if hasVisits is true: %s',
  hasVisits => {
    const slot = convertToSlotDraft(buildSlot({hasVisits}));

    expect(isSwapPlanned({...slot, productId: 'product-2'})).toBe(hasVisits);
  },
);

describe('setQuantities', () => {
  test('a par at the capacity follows the capacity', () => {
    const slot = convertToSlotDraft(buildSlot({capacity: 10, par: 10}));

    expect(getQuantities(setQuantities(slot, {capacity: 12})).par).toBe(12);
  });

  test('a lower capacity caps the par and the level', () => {
    const slot = setQuantities({...slotA1, par: 6, level: 4}, {capacity: 3});

    expect(getQuantities(slot)).toEqual({capacity: 3, par: 3, level: 3});
  });

  test('typing a two-digit capacity keeps the par and the level', () => {
    const afterFirstDigit = setQuantities({...slotA1, par: 6, level: 4}, {capacity: 1});

    const slot = setQuantities(afterFirstDigit, {capacity: 12});

    expect(getQuantities(slot)).toEqual({capacity: 12, par: 6, level: 4});
  });
});

describe('assignProduct', () => {
  const target = setQuantities(slotA1, {capacity: 15});

  test('only the next slot inherits the capacity', () => {
    const slots = assignProduct([target, slotA2, slotB1], target, 'cola');

    expect(slots.map(slot => slot.capacity)).toEqual([15, 15, 10]);
  });

  test('a slot whose quantities were set inherits nothing', () => {
    const slots = assignProduct([target, setQuantities(slotA2, {capacity: 8})], target, 'cola');

    expect(slots.map(slot => slot.capacity)).toEqual([15, 8]);
  });
});

describe('applyToRow', () => {
  const source = {...slotA1, productId: 'cola', capacity: 8};
  const slots = [source, {...slotA2, productId: 'water'}, slotB1];

  test('quantities alone keep the products', () => {
    expect(applyToRow(slots, source, {includesProduct: false})).toMatchObject([
      {code: 'A1', productId: 'cola', capacity: 8},
      {code: 'A2', productId: 'water', capacity: 8},
      {code: 'B1', productId: null, capacity: 10},
    ]);
  });

  test('the product fills only its own row', () => {
    const result = applyToRow(slots, source, {includesProduct: true});

    expect(result.map(slot => slot.productId)).toEqual(['cola', 'cola', null]);
  });
});

test('products rank as the previous slot’s, then unassigned ones, then assigned ones', () => {
  const products = ['chips', 'cola', 'mints', 'water'].map(id => buildProduct({id}));
  const slots = [{...slotA1, productId: 'chips'}, {...slotA2, productId: 'water'}, slotB1];

  const ranking = rankProducts(products, slots, slotB1);

  expect(ranking.map(({id}) => id)).toEqual(['water', 'cola', 'mints', 'chips']);
});
