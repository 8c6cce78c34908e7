import {buildKitWithOutcomes} from '../../dev/testing/routeRecords';
import type {Kit} from '../services/generatedApi';
import {appendStop, applyVisitToKit, dropStopsOffRoute, getNextStop} from './kitStops';

function getOutcomes(kit: Kit) {
  return kit.stops.map(stop => stop.outcome);
}

describe('applyVisitToKit', () => {
  test('completes a stop out of order and stays locked', () => {
    const kit = applyVisitToKit(buildKitWithOutcomes(['pending', 'pending']), {
      machineId: 'machine-2',
      kind: 'service',
    });

    expect([kit.status, getOutcomes(kit)]).toEqual(['locked', ['pending', 'completed']]);
  });

  test('finishes the kit when its last stop is skipped', () => {
    const kit = applyVisitToKit(buildKitWithOutcomes(['completed', 'pending']), {
      machineId: 'machine-2',
      kind: 'skipped',
    });

    expect([kit.status, getOutcomes(kit)]).toEqual(['done', ['completed', 'skipped']]);
  });

  test('completes a skipped stop of a finished kit', () => {
    const kit = applyVisitToKit(buildKitWithOutcomes(['skipped'], {status: 'done'}), {
      machineId: 'machine-1',
      kind: 'service',
    });

    expect([kit.status, getOutcomes(kit)]).toEqual(['done', ['completed']]);
  });

  test.each([
    ['a leveling visit', {machineId: 'machine-2', kind: 'leveling'}],
    ['a machine that is not a stop', {machineId: 'machine-3', kind: 'service'}],
    ['a skip of a completed stop', {machineId: 'machine-1', kind: 'skipped'}],
  ] as const)('ignores %s', (_name, visit) => {
    const kit = buildKitWithOutcomes(['completed', 'pending']);

    expect(applyVisitToKit(kit, visit)).toBe(kit);
  });
});

describe('getNextStop', () => {
  test('continues after the last visited stop', () => {
    const kit = buildKitWithOutcomes(['pending', 'completed', 'pending']);

    expect(getNextStop(kit, 'machine-2')?.machineId).toBe('machine-3');
  });

  test('returns to an earlier pending stop at the end of the route', () => {
    const kit = buildKitWithOutcomes(['skipped', 'pending', 'completed']);

    expect(getNextStop(kit, 'machine-3')?.machineId).toBe('machine-2');
  });
});

test('dropStopsOffRoute keeps finished stops', () => {
  const kit = buildKitWithOutcomes(['completed', 'pending', 'pending']);

  expect(dropStopsOffRoute(kit, new Set(['machine-3'])).stops).toEqual([
    {machineId: 'machine-1', outcome: 'completed'},
    {machineId: 'machine-3', outcome: 'pending'},
  ]);
});

test('appendStop adds a machine only once', () => {
  expect(appendStop(buildKitWithOutcomes(['completed']), 'machine-1').stops).toHaveLength(1);
});
