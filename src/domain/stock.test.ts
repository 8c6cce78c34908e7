import {buildMachine, buildOrganization, buildSlot} from '../../dev/testing/records';
import cases from '../../rule-cases.json';
import {estimateLevel, getMachineStatus} from './stock';

describe('estimateLevel', () => {
  test.each(cases.estimates)('$name', ({dayCount, expected, ...slot}) => {
    expect(estimateLevel(slot, dayCount)).toBe(expected);
  });
});

describe('getMachineStatus', () => {
  const defaults = cases.statusDefaults;

  test.each(cases.statuses)('$name', ({machine, slots, organization, today, expected}) => {
    const status = getMachineStatus(
      buildMachine({
        ...defaults.machine,
        ...machine,
        slots: slots.map(slot => buildSlot({...defaults.slot, ...slot})),
      }),
      {...defaults.organization, ...organization},
      today ?? defaults.today,
    );

    expect(status).toMatchObject(expected);
  });

  test('each slot has its own state', () => {
    const slots = [{level: 0}, {level: 3}, {level: 4}, {productId: null}].map(buildSlot);

    const status = getMachineStatus(buildMachine({slots}), buildOrganization(), '2027-01-11');

    expect(status.slots.map(({state}) => state)).toEqual(['empty', 'low', 'stocked', 'unused']);
  });
});
