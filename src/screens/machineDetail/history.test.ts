import {buildMachine} from '../../../dev/testing/records';
import {buildVisit, buildVisitLine} from '../../../dev/testing/visitRecords';
import {type LocalVisit, WAITING_STATUS} from '../../features/localEntries/entryTypes';
import {groupPhotosByVisit, mergeVisits} from './history';

const localVisit: LocalVisit = {
  ...WAITING_STATUS,
  id: 'visit-2',
  machineId: 'machine-1',
  machine: buildMachine(),
  kitId: null,
  stockLimits: {},
  kind: 'service',
  startedAt: '2027-01-11T15:00:00Z',
  completedAt: '2027-01-11T15:00:00Z',
  photoIds: ['photo-1', 'photo-2'],
  lines: [buildVisitLine({filled: 4})],
};

test('local and server visits are listed newest first', () => {
  const laterVisit = buildVisit({id: 'visit-3', completedAt: '2027-01-11T16:00:00Z'});

  const visits = mergeVisits([laterVisit, buildVisit()], [localVisit], 'Diego');

  expect(visits.map(({id}) => id)).toEqual(['visit-3', 'visit-2', 'visit-1']);
});

test('an uploaded visit is listed once, with the server’s figures and its sync state', () => {
  const correctedVisit = buildVisit({id: 'visit-2', unitsFilled: 9});

  const visits = mergeVisits([correctedVisit], [{...localVisit, syncState: 'synced'}], 'Diego');

  expect(visits).toMatchObject([{unitsFilled: 9, syncState: 'synced'}]);
});

test('a visit’s uploaded and local photos form one group without duplicates', () => {
  const serverPhotos = ['photo-1', 'photo-2'].map(id => ({
    id,
    url: `/photos/${id}`,
    visitId: 'visit-2',
    createdAt: '2027-01-11T15:01:00Z',
  }));
  const localPhotosById = {'photo-2': {...WAITING_STATUS, id: 'photo-2', visitId: 'visit-2'}};

  const groups = groupPhotosByVisit(serverPhotos, [localVisit], localPhotosById);

  expect(groups.map(({photos}) => photos)).toEqual([
    [{id: 'photo-2'}, {id: 'photo-1', url: '/photos/photo-1'}],
  ]);
});
