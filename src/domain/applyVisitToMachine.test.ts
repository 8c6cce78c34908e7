import {buildCompletedVisit, buildVisitLineInput} from '../../dev/testing/entryRecords';
import {buildMachine, buildSlot} from '../../dev/testing/records';
import {applyVisitToMachine} from './applyVisitToMachine';

const COMPLETED_AT = '2027-01-11T16:00:00Z';

function applyVisit(visitFields, machine = buildMachine()) {
  return applyVisitToMachine(
    machine,
    buildCompletedVisit({completedAt: COMPLETED_AT, ...visitFields}),
  );
}

test('a service visit sets the level and the time of the last visit', () => {
  const machine = applyVisit({lines: [buildVisitLineInput({counted: 3, removed: 1, filled: 4})]});

  expect(machine).toMatchObject({
    lastVisitAt: COMPLETED_AT,
    slots: [{level: 6, levelAt: COMPLETED_AT}],
  });
});

test.each(['leveling', 'skipped'])('a %s visit is not the last visit', kind => {
  expect(applyVisit({kind, lines: []}).lastVisitAt).toBeNull();
});

test('a later count by another driver wins', () => {
  const laterTime = '2027-01-11T17:00:00Z';
  const machine = buildMachine({lastVisitAt: laterTime, slots: [buildSlot({levelAt: laterTime})]});

  expect(applyVisit({}, machine)).toEqual(machine);
});

test.each([
  ['the planned product clears the plan', 'product-2', null],
  ['another product keeps the plan', 'product-3', 'product-2'],
])('a swap to %s', (_name, productId, plannedProductId) => {
  const machine = buildMachine({slots: [buildSlot({plannedProductId: 'product-2'})]});
  const lines = [buildVisitLineInput({productId, swappedFromProductId: 'product-1'})];

  expect(applyVisit({lines}, machine).slots).toMatchObject([{productId, plannedProductId}]);
});

test('a plain line does not undo a swap that the phone had not heard of', () => {
  const machine = buildMachine({slots: [buildSlot({productId: 'product-2'})]});

  expect(applyVisit({}, machine).slots[0].productId).toBe('product-2');
});

test('applying a visit twice equals applying it once', () => {
  const machine = applyVisit({});

  expect(applyVisit({}, machine)).toEqual(machine);
});
