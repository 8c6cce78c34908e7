import type {TestPhone} from '../../../dev/testing/createTestPhone';
import {buildCompletedVisit} from '../../../dev/testing/entryRecords';
import {createJsonResponse} from '../../../dev/testing/FakeBackend';
import type {FakeSocket} from '../../../dev/testing/FakeSocket';
import {launchPhone, relaunchPhone, waitUntilIdle} from '../../../dev/testing/phoneLifecycle';
import type {PushMessage} from '../../device/DeviceServices';
import {selectSessionPhase} from '../session/sessionSelectors';
import {selectWaitingCount} from '../uploads/uploadSelectors';
import {queueVisit} from '../uploads/uploadThunks';
import {openLiveSocket} from './liveSocket';

const MESSAGE: PushMessage = {
  id: 'notification-1',
  title: 'Library lobby',
  body: 'Skipped: Site closed',
  machineId: 'machine-1',
  visitId: null,
};

async function launchWithSocket() {
  const phone = await launchPhone();
  phone.backend.setRoute('GET /notifications/push-messages', () =>
    createJsonResponse({messages: [MESSAGE]}),
  );
  const stopSocket = phone.store.dispatch(openLiveSocket('session-token'));
  const socket = phone.backend.sockets[0] as FakeSocket;
  socket.handlers.onOpen();
  return {...phone, socket, stopSocket};
}

async function triggerBackgroundFetch({controls}: TestPhone) {
  controls.backgroundFetches.emit();
  await waitUntilIdle();
}

describe('the socket', () => {
  test('sends the token in its first message and not in its URL', async () => {
    const {socket} = await launchWithSocket();

    expect(socket.url).toBe('wss://api.example.com/live');
    expect(socket.sentTexts).toEqual(['{"token":"session-token"}']);
  });

  test.each([[['ready']], [['sync', 'sync', 'sync']]] as const)(
    'pulls once after %j',
    async types => {
      const {backend, socket} = await launchWithSocket();
      const previousCount = backend.getRequests('GET /sync').length;

      types.forEach(type => socket.emitEvent({type}));
      await jest.advanceTimersByTimeAsync(5000);

      expect(backend.getRequests('GET /sync')).toHaveLength(previousCount + 1);
    },
  );

  test('pulls 12 times in a minute of constant hints', async () => {
    const {backend, socket} = await launchWithSocket();
    const previousCount = backend.getRequests('GET /sync').length;

    const interval = setInterval(() => socket.emitEvent({type: 'sync'}), 100);
    await jest.advanceTimersByTimeAsync(60_000);
    clearInterval(interval);

    expect(backend.getRequests('GET /sync')).toHaveLength(previousCount + 12);
  });

  test('reconnects with a growing delay', async () => {
    const {backend} = await launchWithSocket();
    const delays = [];

    for (const index of [0, 1, 2]) {
      const closedAt = Date.now();
      backend.sockets[index]?.close();
      while (backend.sockets.length === index + 1 && jest.getTimerCount() > 0) {
        await jest.advanceTimersToNextTimerAsync();
      }
      delays.push(Date.now() - closedAt);
    }

    expect(backend.sockets).toHaveLength(4);
    expect(delays[0]).toBeLessThanOrEqual(2000);
    expect(delays[2]).toBeGreaterThanOrEqual(4000);
  });

  test('stays closed once it is stopped', async () => {
    const {backend, stopSocket} = await launchWithSocket();

    stopSocket();
    await jest.advanceTimersByTimeAsync(5000);

    expect(backend.sockets).toMatchObject([{isClosed: true}]);
  });

  test('signs out when the server closes it for a revoked session', async () => {
    const {backend, socket, store} = await launchWithSocket();
    backend.revokeToken('session-token');

    socket.handlers.onClose(4401);
    await jest.advanceTimersByTimeAsync(1000);

    expect(selectSessionPhase(store.getState())).toBe('signedOut');
  });

  test('shows a pushed message, even while the storage fails', async () => {
    const {controls, socket} = await launchWithSocket();
    controls.updateSettings({isStorageFull: true, isStorageReadFailing: true});

    socket.emitEvent({type: 'push', message: MESSAGE});
    await waitUntilIdle();

    expect(controls.shownMessages).toEqual([MESSAGE]);
  });
});

describe('background fetch', () => {
  test('drains the upload queue', async () => {
    const phone = await launchPhone();
    phone.backend.setRoute('PUT /visits/:id', () => ({status: 500}));
    await phone.store.dispatch(queueVisit(buildCompletedVisit()));
    await waitUntilIdle();
    phone.backend.setRoute('PUT /visits/:id', ({id}) => createJsonResponse({id}));

    await triggerBackgroundFetch(phone);

    expect(selectWaitingCount(phone.store.getState())).toBe(0);
  });

  test('shows a missed message once', async () => {
    const phone = await launchWithSocket();

    await triggerBackgroundFetch(phone);
    await triggerBackgroundFetch(phone);

    expect(phone.controls.shownMessages).toEqual([MESSAGE]);
  });

  test('does not repeat after a restart what the socket has shown', async () => {
    const phone = await launchWithSocket();
    phone.socket.emitEvent({type: 'push', message: MESSAGE});
    await waitUntilIdle();
    const relaunchedPhone = await relaunchPhone(phone, {settings: {}});

    await triggerBackgroundFetch(relaunchedPhone);

    expect(phone.backend.getRequests('GET /notifications/push-messages')).toHaveLength(1);
    expect(relaunchedPhone.controls.shownMessages).toEqual([]);
  });
});
