import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';

import type {DeviceServices} from './device/DeviceServices';
import {signInLinkSlice} from './features/accounts/signInLinkSlice';
import {EntryStorage} from './features/localEntries/EntryStorage';
import {localEntriesSlice} from './features/localEntries/localEntriesSlice';
import {pushSlice} from './features/notifications/pushSlice';
import {runBackgroundFetch} from './features/notifications/pushThunks';
import {sessionSlice} from './features/session/sessionSlice';
import {restoreSession} from './features/session/sessionThunks';
import {snapshotSlice} from './features/snapshot/snapshotSlice';
import {createSnapshotStorage, type SnapshotStorage} from './features/snapshot/snapshotStorage';
import {api} from './services/generatedApi';
import {createHttpClient} from './services/httpClient';
import {Scheduler} from './sync/scheduler';
import {createSyncMiddleware, watchConnectivity} from './sync/syncListeners';
import {syncStatusSlice} from './sync/syncStatusSlice';

/** The third argument of every thunk. */
export interface StoreDependencies {
  device: DeviceServices;
  httpClient: AxiosInstance;
  entryStorage: EntryStorage;
  snapshotStorage: SnapshotStorage;
  scheduler: Scheduler;
}

const rootReducer = combineSlices(
  api,
  localEntriesSlice,
  pushSlice,
  sessionSlice,
  signInLinkSlice,
  snapshotSlice,
  syncStatusSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(device: DeviceServices, apiBaseUrl: string): AppStore {
  const dependencies: StoreDependencies = {
    device,
    httpClient: createHttpClient(apiBaseUrl, device.network.httpAdapter),
    entryStorage: new EntryStorage(device.keyValueStorage),
    snapshotStorage: createSnapshotStorage(device.keyValueStorage),
    scheduler: new Scheduler(),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both development checks walk every slot of every machine on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSyncMiddleware(dependencies), api.middleware),
  });
  store.dispatch(restoreSession());
  store.dispatch(watchConnectivity());
  device.backgroundFetch.registerTask(() => store.dispatch(runBackgroundFetch()));
  return store;
}
