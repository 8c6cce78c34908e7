import {buildKit, buildKitLine} from '../../dev/testing/records';
import {getRemainingKitStock} from './kitStock';

function getStockAfter(...fills: {productId: string; filled: number}[]) {
  const kit = buildKit({lines: [buildKitLine({productId: 'cola', qty: 10})]});
  const visits = fills.map(line => ({lines: [line]}));
  return Object.fromEntries(getRemainingKitStock(kit, visits));
}

test('subtracts the fills of every visit', () => {
  expect(getStockAfter({productId: 'cola', filled: 3}, {productId: 'cola', filled: 5})).toEqual({
    cola: 2,
  });
});

test('never goes below 0', () => {
  expect(getStockAfter({productId: 'cola', filled: 12})).toEqual({cola: 0});
});

test('has no entry for a product that was not loaded', () => {
  expect(getStockAfter({productId: 'water', filled: 4})).toEqual({cola: 10});
});
