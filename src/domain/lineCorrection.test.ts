import {getCorrectedQuantities} from './lineCorrection';

const LINE = {counted: 3, removed: 0, filled: 5, isSwap: false};

test('a corrected count keeps the fill-to level', () => {
  expect(getCorrectedQuantities(LINE, 'service', {counted: 6})).toEqual({
    counted: 6,
    removed: 0,
    filled: 2,
  });
});

test('a count above the fill-to level fills nothing', () => {
  expect(getCorrectedQuantities(LINE, 'service', {counted: 9}).filled).toBe(0);
});

test('an edited fill no longer follows the count', () => {
  expect(getCorrectedQuantities(LINE, 'service', {counted: 6, filled: 4}).filled).toBe(4);
});

test('a swap that emptied the slot removes the corrected count', () => {
  const swapLine = {counted: 2, removed: 2, filled: 10, isSwap: true};

  expect(getCorrectedQuantities(swapLine, 'service', {counted: 5})).toEqual({
    counted: 5,
    removed: 5,
    filled: 10,
  });
});

test('a corrected leveling count fills nothing', () => {
  expect(getCorrectedQuantities({...LINE, filled: 0}, 'leveling', {counted: 1}).filled).toBe(0);
});
