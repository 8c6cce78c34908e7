import {buildKit, buildRoute} from '../../dev/testing/records';
import type {Kit} from '../services/generatedApi';
import {getDefaultRouteDay, getRouteDay} from './routeDays';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';

test.each<[string, string, Partial<Kit>[]]>([
  ['no kit', 'scheduled', []],
  ['a draft of today', 'drafted', [{status: 'draft'}]],
  ['a draft of yesterday', 'scheduled', [{status: 'draft', date: SUNDAY}]],
  ['a kit locked yesterday', 'started', [{status: 'locked', date: SUNDAY}]],
  ['a kit finished today', 'finished', [{status: 'done'}]],
  ['a kit finished yesterday', 'scheduled', [{status: 'done', date: SUNDAY}]],
  ['a draft after a finished kit', 'drafted', [{status: 'done'}, {status: 'draft'}]],
  [
    'an empty draft after a finished kit',
    'finished',
    [{status: 'done'}, {status: 'draft', stops: []}],
  ],
  ['a locked kit of another route', 'scheduled', [{routeId: 'route-2'}]],
])('a route with %s is %s', (_name, expected, kits) => {
  expect(getRouteDay(buildRoute({weekdays: [1]}), kits.map(buildKit), MONDAY).phase).toBe(expected);
});

describe('getDefaultRouteDay', () => {
  function getDefaultRouteId(kits: Kit[]) {
    const routes = [
      buildRoute({id: 'tuesday', weekdays: [2]}),
      buildRoute({id: 'morning', weekdays: [1]}),
      buildRoute({id: 'afternoon', weekdays: [1]}),
    ];
    return getDefaultRouteDay(routes.map(route => getRouteDay(route, kits, MONDAY)))?.route.id;
  }

  test('is the first route scheduled today', () => {
    expect(getDefaultRouteId([])).toBe('morning');
  });

  test('moves on from a finished route', () => {
    expect(getDefaultRouteId([buildKit({routeId: 'morning', status: 'done'})])).toBe('afternoon');
  });

  test('prefers a started route, even if it is not scheduled', () => {
    expect(getDefaultRouteId([buildKit({routeId: 'tuesday'})])).toBe('tuesday');
  });
});
