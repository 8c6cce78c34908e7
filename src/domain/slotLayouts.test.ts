import {buildProduct, buildSlot} from '../../dev/testing/records';
import {convertToSlotDraft, convertToSlotInput, createSlotDraft} from './slotDrafts';
import {
  copyLayout,
  DEFAULT_GRID,
  generateGrid,
  measureGrid,
  restoreSavedSlots,
  suggestNextCode,
} from './slotLayouts';

const buildSavedSlots = (codes: string[]) =>
  codes.map(code => convertToSlotDraft(buildSlot({id: `slot-${code}`, code})));

describe('generateGrid', () => {
  const grid = {...DEFAULT_GRID, rowCount: 2, columnCount: 2};

  test.each([
    {codeStyle: 'letters', expected: ['A1', 'A2', 'B1', 'B2']},
    {codeStyle: 'numbers', expected: ['101', '102', '201', '202']},
  ] as const)('$codeStyle gives $expected', ({codeStyle, expected}) => {
    expect(generateGrid([], {...grid, codeStyle}).map(slot => slot.code)).toEqual(expected);
  });

  test('resizing keeps the slots whose code remains', () => {
    const slots = generateGrid(buildSavedSlots(['A2', 'A3']), grid);

    expect(slots.map(slot => slot.original?.id ?? null)).toEqual([null, 'slot-A2', null, null]);
  });

  test('another code style renames the slots', () => {
    const slots = generateGrid(buildSavedSlots(['A1', 'B1']), {...grid, codeStyle: 'numbers'});

    expect(slots[2]).toMatchObject({code: '201', original: {id: 'slot-B1'}});
  });

  test('a code that is in the grid by chance does not remove the other slots', () => {
    const savedSlots = buildSavedSlots(['110', '114', '120', '124']);

    const slots = generateGrid(savedSlots, {...grid, columnCount: 10, codeStyle: 'numbers'});

    expect(slots.filter(slot => slot.original).map(slot => slot.code)).toEqual([
      '101',
      '102',
      '201',
      '202',
    ]);
  });

  test.each(['letters', 'numbers'] as const)(
    'the largest grid of %s is measured back',
    codeStyle => {
      const options = {rowCount: 12, columnCount: 12, capacity: 8, codeStyle};

      expect(measureGrid(generateGrid([], options))).toEqual(options);
    },
  );
});

describe('copyLayout', () => {
  test('a copy has the planned product, the capacity and the par, but no stock', () => {
    const source = buildSlot({plannedProductId: 'product-2', capacity: 12, par: 9, level: 5});

    expect(copyLayout([], [source], {}).map(convertToSlotInput)).toEqual([
      {code: 'A1', productId: 'product-2', capacity: 12, par: 9, level: 0},
    ]);
  });

  test('an archived product is not copied', () => {
    const productsById = {'product-1': buildProduct({archived: true})};

    expect(copyLayout([], [buildSlot()], productsById)[0]?.productId).toBeNull();
  });

  test('a saved slot with the same code keeps its id', () => {
    const [slot] = copyLayout(buildSavedSlots(['a1']), [buildSlot({code: 'A1'})], {});

    expect(slot?.original?.id).toBe('slot-a1');
  });
});

describe('restoreSavedSlots', () => {
  const savedSlots = buildSavedSlots(['A1']);

  test('a new slot with a product takes the id of the removed one', () => {
    const newSlot = {...createSlotDraft('A1', 5), productId: 'product-2'};

    expect(restoreSavedSlots([newSlot], savedSlots).map(convertToSlotInput)).toEqual([
      {id: 'slot-A1', code: 'A1', productId: 'product-2', capacity: 5, par: 5},
    ]);
  });

  test('a new slot with the former code of a renamed one stays new', () => {
    const slots = [createSlotDraft('A1', 5), ...savedSlots.map(slot => ({...slot, code: 'B1'}))];

    expect(restoreSavedSlots(slots, savedSlots)[0]?.original).toBeNull();
  });
});

test.each([
  {code: 'A1', expected: 'A3'},
  {code: '0009', expected: '0010'},
  {code: 'Gum', expected: 'Gum1'},
])('the first unused code after $code is $expected', ({code, expected}) => {
  expect(suggestNextCode(buildSavedSlots(['A1', 'a2']), code)).toBe(expected);
});
