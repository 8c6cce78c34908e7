import {millisecondsInDay} from 'date-fns/constants';

import type {KeyValueStorage, PushMessage} from '../../device/DeviceServices';
import {sendAuthorizedRequest} from '../../services/authorizedRequest';
import type {PushMessages} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import {syncNow} from '../../sync/syncNow';
import {filterValues} from '../../utils/records';
import {TaskQueue} from '../../utils/TaskQueue';
import {selectSessionPhase} from '../session/sessionSelectors';
import {pushTokenReceived, selectPushToken} from './pushSlice';

const HISTORY_KEY = 'pushHistory';
/** Longer than the one day for which the server lists a message. */
const HISTORY_RETENTION_MS = 2 * millisecondsInDay;

const historyQueue = new TaskQueue();

/** Resolves to the time at which each message was shown, by message id. */
async function readHistory(storage: KeyValueStorage): Promise<Record<string, number>> {
  const values = await storage.getMany([HISTORY_KEY]);
  return JSON.parse(values[HISTORY_KEY] ?? '{}');
}

/** Not a mutation, which would add a pull. It runs on every connect, which retries a failure. */
export function uploadPushToken(): AppThunk {
  return (dispatch, getState) => {
    const pushToken = selectPushToken(getState());
    if (pushToken !== undefined) {
      dispatch(sendAuthorizedRequest({method: 'PATCH', url: '/me', data: {pushToken}}));
    }
  };
}

/** Asks for the notification permission and tells the server the answer. */
export function requestPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device}) => {
    dispatch(pushTokenReceived(await device.pushGateway.register()));
    dispatch(uploadPushToken());
  };
}

/** Shows each message once, whether it came by socket or background fetch, and across restarts. */
export function showNewMessages(messages: PushMessage[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {device: {clock, keyValueStorage, pushGateway}}) =>
    historyQueue.runTask(async () => {
      // While the storage fails, a repeated banner is better than a missing one.
      const storedHistory = await readHistory(keyValueStorage).catch(() => ({}));
      const now = clock.getTime();
      const history = filterValues<number>(
        storedHistory,
        time => time > now - HISTORY_RETENTION_MS,
      );
      for (const message of messages.filter(({id}) => !(id in history))) {
        await pushGateway.showMessage(message);
        history[message.id] = now;
        await keyValueStorage.setMany({[HISTORY_KEY]: JSON.stringify(history)}).catch(() => {});
      }
    });
}

function showMissedMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {scheduler}) => {
    await scheduler.restoreQueue.waitUntilIdle();
    if (selectSessionPhase(getState()) !== 'member') {
      return;
    }
    const result = await dispatch(sendAuthorizedRequest({url: '/notifications/push-messages'}));
    if (!result.error) {
      await dispatch(showNewMessages((result.data as PushMessages).messages));
    }
  };
}

/** The system allows about 30 seconds, so slow photo uploads must not hold up the banners. */
export function runBackgroundFetch(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.allSettled([dispatch(syncNow()), dispatch(showMissedMessages())]);
  };
}
