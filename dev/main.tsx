/** The preview's entry point: the app with stand-ins for the device, against the real server. */
import axios from 'axios';
import {createRoot} from 'react-dom/client';

import {App} from '../src/App';
import {openWebSocket} from '../src/device/openWebSocket';
import {createStore} from '../src/store';
import {browserDisk} from './preview/browserDisk';
import {browserFileHost} from './preview/browserFileHost';
import {createPreviewControls} from './preview/previewControls';
import {createStandInDevice} from './standIns/createStandInDevice';

window.deviceControls = createPreviewControls();

const device = createStandInDevice({
  controls: window.deviceControls,
  disk: browserDisk,
  fileHost: browserFileHost,
  transport: {httpAdapter: axios.getAdapter('xhr'), openSocket: openWebSocket},
});
const store = createStore(device, `${window.location.origin}/api`);

createRoot(document.getElementById('root') as HTMLElement).render(
  <App device={device} store={store} />,
);
