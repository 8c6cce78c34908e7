import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {Provider as StoreProvider} from 'react-redux';

import {ErrorBoundary} from './components/ErrorBoundary';
import {ToastProvider} from './components/ToastProvider';
import type {DeviceServices} from './device/DeviceServices';
import {DeviceContext} from './hooks/useDevice';
import {RootNavigator} from './navigation/RootNavigator';
import type {AppStore} from './store';

interface AppProps {
  device: DeviceServices;
  /** Created by the entry point, because background fetch uses it while no screen is mounted. */
  store: AppStore;
}

export function App({device, store}: AppProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <device.SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle="light-content" />
              <ErrorBoundary>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </device.SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DeviceContext>
  );
}
