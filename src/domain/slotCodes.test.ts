import cases from '../../rule-cases.json';
import {groupSlotsByRow, sortSlots} from './slotCodes';

const buildSlots = (codes: string[]) => codes.map(code => ({code}));

describe('sortSlots', () => {
  test.each(cases.slotOrders)('$name', ({expected}) => {
    expect(sortSlots(buildSlots(expected).reverse())).toEqual(buildSlots(expected));
  });
});

describe('groupSlotsByRow', () => {
  test.each([
    {codes: ['A1', 'a2', 'A10', 'B1'], expected: ['A: 3', 'B: 1']},
    {codes: ['101', '110', '201'], expected: ['1: 2', '2: 1']},
    {codes: ['101', '109', '110'], expected: ['1: 3']},
    {codes: ['110', '112', '120'], expected: ['11: 2', '12: 1']},
    {codes: ['10', '11', '20'], expected: ['1: 2', '2: 1']},
    {codes: ['1', '9', '10', '11'], expected: [': 4']},
    {codes: ['1-1', '1-2', '2-1'], expected: ['1: 2', '2: 1']},
    {codes: ['1A', '1B', '2A'], expected: ['1: 2', '2: 1']},
    {codes: ['Left', 'Right'], expected: [': 2']},
  ])('$codes has the rows $expected', ({codes, expected}) => {
    const rows = groupSlotsByRow(buildSlots(codes));

    expect(rows.map(({label, slots}) => `${label}: ${slots.length}`)).toEqual(expected);
  });
});
