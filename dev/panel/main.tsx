import {createRoot} from 'react-dom/client';

import {DemoLogins} from './DemoLogins';
import {DeviceOutput} from './DeviceOutput';
import {DeviceSwitches} from './DeviceSwitches';

createRoot(document.getElementById('panel') as HTMLElement).render(
  <>
    <h1>Fillrun preview</h1>
    <DemoLogins />
    <DeviceSwitches />
    <DeviceOutput />
  </>,
);
