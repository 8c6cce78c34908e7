// uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';
import './src/device/native/intlPolyfills';

import {API_URL, GOOGLE_MAPS_API_KEY} from '@env';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeDeviceServices} from './src/device/native/createNativeDeviceServices';
import {createStore} from './src/store';

const device = createNativeDeviceServices({
  apiBaseUrl: API_URL,
  hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
});
const store = createStore(device, API_URL);

function Root() {
  return <App device={device} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
