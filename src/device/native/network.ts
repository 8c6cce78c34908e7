import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type {Network} from '../DeviceServices';
import {openWebSocket} from '../openWebSocket';

export function createNetwork(apiBaseUrl: string): Network {
  if (!__DEV__ && !apiBaseUrl.startsWith('https://')) {
    throw new Error(`API_URL = ${apiBaseUrl} must use https in a release build`);
  }
  // NetInfo polls a Google address by default. configure() drops listeners, so it comes first.
  NetInfo.configure({reachabilityUrl: `${apiBaseUrl}/health`});
  return {
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
    onConnectivityChange: listener =>
      // Both fields are null until they are known.
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
