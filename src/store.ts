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
import {sessionSlice} from './features/session/sessionSlice';
import {restoreSession} from './features/session/sessionThunks';
import {snapshotSlice} from './features/snapshot/snapshotSlice';
import {api} from './services/generatedApi';
import {createHttpClient} from './services/httpClient';

/** The third argument of every thunk. */
export interface StoreDependencies {
  device: DeviceServices;
  httpClient: AxiosInstance;
}

const rootReducer = combineSlices(api, sessionSlice, snapshotSlice);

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
  const httpClient = createHttpClient(apiBaseUrl, device.network.httpAdapter);
  const dependencies: StoreDependencies = {device, httpClient};
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both development checks walk every slot of every machine on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  store.dispatch(restoreSession());
  return store;
}
