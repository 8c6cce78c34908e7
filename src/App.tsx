import {type ReactElement, useEffect} from 'react';
import {AppState, StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';

import {ErrorBoundary} from './components/ErrorBoundary';
import {StartupGate} from './components/sync/StartupGate';
import {ToastProvider} from './components/ToastProvider';
import type {DeviceServices} from './device/DeviceServices';
import {DeviceContext} from './hooks/useDevice';
import {RootNavigator} from './navigation/RootNavigator';
import type {AppStore} from './store';
import {syncNow} from './sync/syncNow';

interface AppProps {
  device: DeviceServices;
  /** Created by the entry point, because background fetch uses it while no screen is mounted. */
  store: AppStore;
}

function useSyncOnForeground(store: AppStore): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        store.dispatch(syncNow());
      }
    });
    return () => subscription.remove();
  }, [store]);
}

export function App({device, store}: AppProps): ReactElement {
  useSyncOnForeground(store);
  return (
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <device.SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary>
                <ToastProvider>
                  <StartupGate>
                    <RootNavigator />
                  </StartupGate>
                </ToastProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </device.SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DeviceContext>
  );
}
