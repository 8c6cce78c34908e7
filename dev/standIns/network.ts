import {AxiosError} from 'axios';

import type {Network} from '../../src/device/DeviceServices';
import type {DeviceControls, DeviceSettings} from './deviceControls';

export type Transport = Pick<Network, 'httpAdapter' | 'openSocket'>;

export function assertConnected(settings: DeviceSettings): void {
  if (settings.isAirplaneMode) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }
}

/** Passes requests and sockets to `transport`, except in airplane mode. */
export function createNetwork(transport: Transport, controls: DeviceControls): Network {
  const {settings, settingsChanges} = controls;

  const onConnectivityChange: Network['onConnectivityChange'] = listener => {
    listener(!settings.isAirplaneMode);
    return settingsChanges.subscribe(() => listener(!settings.isAirplaneMode));
  };

  return {
    onConnectivityChange,
    async httpAdapter(config) {
      assertConnected(settings);
      return transport.httpAdapter(config);
    },
    openSocket(url, handlers) {
      const socket = transport.openSocket(url, handlers);
      onConnectivityChange(isConnected => {
        if (!isConnected) {
          socket.close();
        }
      });
      return socket;
    },
  };
}
