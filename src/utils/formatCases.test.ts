import {formatCases} from './formatCases';

test.each([
  [51, 24, '2 cases + 3'],
  [24, 24, '1 case'],
  [19, 24, '19 singles'],
  [0, 24, undefined],
  [19, null, undefined],
])('formats %d units with case size %p as %p', (qty, caseSize, expected) => {
  expect(formatCases(qty, caseSize)).toBe(expected);
});
