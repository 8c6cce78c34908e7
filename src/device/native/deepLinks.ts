import {Linking} from 'react-native';

import type {DeepLinks} from '../DeviceServices';
import {createEmitter} from '../emitter';

export function createDeepLinks(): DeepLinks {
  // After a background launch, a link arrives as an event before any screen listens.
  const urls = createEmitter<string>();
  Linking.addEventListener('url', ({url}) => urls.emit(url));
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    onUrl: urls.subscribe,
  };
}
