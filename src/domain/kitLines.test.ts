import {buildKitLine, buildMachine, buildOrganization, buildSlot} from '../../dev/testing/records';
import type {Slot} from '../services/generatedApi';
import {addSpares, buildKitLines, getDemand, getKitTotals} from './kitLines';
import {getMachineStatus} from './stock';

/** Each argument is the one slot of a machine. */
function getSlotDemand(...slots: Partial<Slot>[]) {
  const machines = slots.map(fields => buildMachine({slots: [buildSlot(fields)]}));
  return getDemand(
    machines.map(machine => getMachineStatus(machine, buildOrganization(), '2027-01-11')),
  );
}

describe('buildKitLines', () => {
  test('sums a product across machines', () => {
    expect(buildKitLines(getSlotDemand({level: 3}, {level: 5}))).toEqual([
      {productId: 'product-1', qty: 12, neededQty: 12, picked: false},
    ]);
  });

  test('fills from the estimated level to capacity, regardless of par', () => {
    const slot = {level: 8, par: 6, avgDailyUnits: 1.5, levelAt: '2027-01-08T15:00:00Z'};

    expect(buildKitLines(getSlotDemand(slot))).toMatchObject([{qty: 7}]);
  });

  test('loads a full slot of the new product for a planned swap', () => {
    const demand = getSlotDemand({level: 6, plannedProductId: 'product-2'});

    expect(buildKitLines(demand)).toMatchObject([{productId: 'product-2', qty: 10}]);
  });

  test('has no line for a full slot or a slot without a product', () => {
    expect(buildKitLines(getSlotDemand({level: 10}, {level: 0, productId: null}))).toEqual([]);
  });

  test('lists a full slot without sales history with quantity 0', () => {
    const demand = getSlotDemand({level: 10, isRateMeasured: false});

    expect(buildKitLines(demand)).toMatchObject([{qty: 0}]);
  });

  test('keeps an edited line while its demand is unchanged', () => {
    const line = buildKitLine({qty: 24, neededQty: 7});

    expect(buildKitLines(getSlotDemand({level: 3}), [line])[0]).toBe(line);
  });

  test('adds new demand to an edited line and unticks it', () => {
    const line = buildKitLine({qty: 9, neededQty: 7, picked: true});

    expect(buildKitLines(getSlotDemand({level: 3}, {level: 5}), [line])).toMatchObject([
      {qty: 14, neededQty: 12, picked: false},
    ]);
  });

  test('keeps the tick when demand falls, and never goes below 0', () => {
    const line = buildKitLine({qty: 2, neededQty: 12, picked: true});

    expect(buildKitLines(getSlotDemand({level: 3}), [line])).toMatchObject([
      {qty: 0, picked: true},
    ]);
  });
});

describe('addSpares', () => {
  const demand = getSlotDemand({level: 7, isRateMeasured: false}, {level: 8});

  test('adds half the stock of the slots without sales history, rounded up', () => {
    expect(addSpares(buildKitLine({qty: 5}), demand)).toMatchObject({qty: 9, picked: false});
  });

  test('adds nothing the second time', () => {
    expect(addSpares(buildKitLine({qty: 9, neededQty: 5}), demand).qty).toBe(9);
  });

  test('keeps a quantity that the driver lowered', () => {
    expect(addSpares(buildKitLine({qty: 2, neededQty: 5}), demand).qty).toBe(2);
  });
});

test('getKitTotals ignores lines with quantity 0', () => {
  const lines = [
    buildKitLine({qty: 4}),
    buildKitLine({qty: 3, picked: false}),
    buildKitLine({qty: 0}),
  ];

  expect(getKitTotals(lines)).toEqual({unitCount: 7, productCount: 2, pickedCount: 1});
});
