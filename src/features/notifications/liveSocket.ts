import type {PushMessage, Socket, Unsubscribe} from '../../device/DeviceServices';
import {api} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import {pullChanges} from '../../sync/pullChanges';
import {getRetryDelayMs} from '../../sync/retryPolicy';
import {syncNow} from '../../sync/syncNow';
import {showNewMessages, uploadPushToken} from './pushThunks';

const CLOSE_CODE_UNAUTHORIZED = 4401;
/** Hints that arrive within this time share one pull. */
const PULL_DELAY_MS = 1000;
/** A large fleet's manager gets hints constantly, and each pull refetches the open screens. */
const MIN_PULL_INTERVAL_MS = 5000;

export type LiveEvent =
  {type: 'ready' | 'sync' | 'notificationsChanged'} | {type: 'push'; message: PushMessage};

/** Keeps a socket to the server open, reconnecting with backoff, until the result is called. */
export function openLiveSocket(token: string): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {device, httpClient}) => {
    const url = httpClient.getUri({url: '/live'}).replace(/^http/, 'ws');
    let socket: Socket;
    let isStopped = false;
    let failureCount = 0;
    let lastPullTime = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let pullTimer: ReturnType<typeof setTimeout> | undefined;

    function schedulePull(): void {
      const isAfterRecentPull = device.clock.getTime() - lastPullTime < MIN_PULL_INTERVAL_MS;
      const delayMs = isAfterRecentPull ? MIN_PULL_INTERVAL_MS : PULL_DELAY_MS;
      pullTimer ??= setTimeout(() => {
        pullTimer = undefined;
        lastPullTime = device.clock.getTime();
        dispatch(pullChanges());
      }, delayMs);
    }

    function handleEvent(event: LiveEvent): void {
      if (event.type === 'ready') {
        failureCount = 0;
        // Hints that were sent while the socket was closed are lost.
        dispatch(syncNow());
        dispatch(uploadPushToken());
      } else if (event.type === 'sync') {
        schedulePull();
      } else if (event.type === 'notificationsChanged') {
        dispatch(api.util.invalidateTags(['notifications']));
      } else if (event.type === 'push') {
        dispatch(showNewMessages([event.message]));
      }
    }

    function handleClose(code: number | undefined): void {
      if (code === CLOSE_CODE_UNAUTHORIZED) {
        // The pull finds out whether the session or only the membership has ended.
        schedulePull();
      }
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
    }

    function connect(): void {
      socket = device.network.openSocket(url, {
        onOpen: () => isStopped || socket.send(JSON.stringify({token})),
        onMessage: text => isStopped || handleEvent(JSON.parse(text)),
        onClose: code => isStopped || handleClose(code),
      });
    }

    connect();
    return () => {
      isStopped = true;
      clearTimeout(reconnectTimer);
      clearTimeout(pullTimer);
      socket.close();
    };
  };
}
