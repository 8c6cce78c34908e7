import {listKeys, TOKEN_KEY} from '../../../dev/standIns/storage';
import {createFakeBackend} from '../../../dev/testing/createFakeBackend';
import {buildCompletedVisit, buildVisitDraft} from '../../../dev/testing/entryRecords';
import {
  createErrorResponse,
  createJsonResponse,
  createPageResponse,
} from '../../../dev/testing/FakeBackend';
import {
  addPhotoFile,
  launchOfflinePhone,
  launchPhone,
  relaunchPhone,
  waitUntilIdle,
} from '../../../dev/testing/phoneLifecycle';
import {buildMember, buildProduct, buildSyncChanges} from '../../../dev/testing/records';
import {sendAuthorizedRequest} from '../../services/authorizedRequest';
import {api} from '../../services/generatedApi';
import {pullChanges} from '../../sync/pullChanges';
import {syncNow} from '../../sync/syncNow';
import {selectVisitDrafts} from '../drafts/draftSelectors';
import {saveVisitDraft} from '../drafts/draftThunks';
import {selectMembership, selectRoutes} from '../snapshot/snapshotSelectors';
import {selectLocalVisits} from '../uploads/uploadSelectors';
import {queueVisit} from '../uploads/uploadThunks';
import {selectSessionPhase} from './sessionSelectors';
import {signOut, startSession} from './sessionThunks';

function getPhase({store}) {
  return selectSessionPhase(store.getState());
}

/** The token 'other-token' belongs to a second member. */
function createTwoMemberBackend() {
  const backend = createFakeBackend();
  const otherChanges = buildSyncChanges({
    member: buildMember({uid: 'member-2'}),
    routes: [],
    machines: [],
  });
  backend.interceptRoute('GET /sync', (request, handler) =>
    request.token === 'other-token' ? createJsonResponse(otherChanges) : handler(request),
  );
  return backend;
}

test('a phone without a token starts signed out', async () => {
  expect(getPhase(await launchPhone({disk: new Map()}))).toBe('signedOut');
});

test('a user who is not a member has no organization', async () => {
  const backend = createFakeBackend();
  backend.setRoute('GET /sync', () => createErrorResponse(403, 'not_a_member'));

  expect(getPhase(await launchPhone({backend}))).toBe('noOrganization');
});

test('a member’s app starts offline with their routes', async () => {
  const phone = await relaunchPhone(await launchPhone());

  expect(getPhase(phone)).toBe('member');
  expect(selectRoutes(phone.store.getState())).toMatchObject([{name: 'Downtown'}]);
});

test.each([
  ['signing out', ({store}) => store.dispatch(signOut())],
  ['a 401', ({backend}) => backend.revokeToken('session-token')],
])(
  '%s clears the token, the snapshot and the query cache, and keeps drafts',
  async (_name, endSession) => {
    const phone = await launchPhone();
    const {backend, disk, store} = phone;
    backend.setRoute('GET /products', () => createPageResponse([buildProduct()]));
    await store.dispatch(api.endpoints.listProducts.initiate({}));
    await store.dispatch(saveVisitDraft(buildVisitDraft()));

    endSession(phone);
    await store.dispatch(syncNow());
    await waitUntilIdle();

    expect(getPhase(phone)).toBe('signedOut');
    expect(JSON.stringify(store.getState())).not.toMatch(/Cola|Library|Diego/);
    expect(disk.has(TOKEN_KEY)).toBe(false);
    expect(listKeys(disk, 'values/')).toEqual(['entries/v1/member-1/drafts/visit-1']);
  },
);

test('a late 401 of an earlier session does not end the current one', async () => {
  const phone = await launchPhone();
  phone.backend.setRoute('GET /products', () => createErrorResponse(401, 'authentication_failed'));
  const sendResponse = phone.backend.delayNextResponse('GET /products');
  phone.store.dispatch(sendAuthorizedRequest({url: '/products'}));
  await phone.store.dispatch(startSession('new-token'));

  sendResponse();
  await waitUntilIdle();

  expect(getPhase(phone)).toBe('member');
});

test('an upload in progress does not continue as the next member', async () => {
  const {backend, store} = await launchPhone({backend: createTwoMemberBackend()});
  const sendResponse = backend.delayNextResponse('PUT /visits/:id');
  await store.dispatch(queueVisit(buildCompletedVisit({id: 'visit-1'})));
  await store.dispatch(queueVisit(buildCompletedVisit({id: 'visit-2'})));
  await store.dispatch(startSession('other-token'));

  sendResponse();
  await waitUntilIdle();

  expect(selectLocalVisits(store.getState())).toEqual([]);
  expect(backend.getRequests('PUT /visits/:id')).toMatchObject([
    {id: 'visit-1', token: 'session-token'},
  ]);
});

test('a pull in progress is not applied to the next member', async () => {
  const {backend, store} = await launchPhone({backend: createTwoMemberBackend()});
  const sendResponse = backend.delayNextResponse('GET /sync');
  store.dispatch(pullChanges());
  await waitUntilIdle();
  store.dispatch(startSession('other-token'));
  await waitUntilIdle();
  const routeCounts = new Set();
  store.subscribe(() => routeCounts.add(selectRoutes(store.getState()).length));

  sendResponse();
  await waitUntilIdle();

  expect([...routeCounts]).toEqual([0]);
});

test('a snapshot that another session left on disk is not opened', async () => {
  const phone = await launchPhone();
  phone.disk.set(TOKEN_KEY, 'other-token');

  const {store} = await relaunchPhone(phone);

  expect(selectMembership(store.getState())).toBeNull();
});

test('joining another organization elsewhere restarts with a full sync', async () => {
  const data = {};
  const {backend, store} = await launchPhone({backend: createFakeBackend(data)});
  await store.dispatch(saveVisitDraft(buildVisitDraft()));
  data.member = buildMember({uid: 'member-2'});

  await store.dispatch(pullChanges());

  expect(backend.getRequests('GET /sync').at(-1).params).toEqual({});
  expect(selectVisitDrafts(store.getState())).toEqual([]);
});

test('launch deletes only the photo files that no member refers to', async () => {
  const phone = await launchOfflinePhone();
  ['in-draft', 'in-visit', 'orphan'].forEach(photoId => addPhotoFile(phone, photoId));
  await phone.store.dispatch(saveVisitDraft(buildVisitDraft({photoIds: ['in-draft']})));
  await phone.store.dispatch(
    queueVisit(buildCompletedVisit({id: 'visit-2', photoIds: ['in-visit']})),
  );
  phone.store.dispatch(signOut());

  const {device} = await relaunchPhone(phone);

  expect(await device.photoFiles.listPhotoIds()).toEqual(['in-draft', 'in-visit']);
});
