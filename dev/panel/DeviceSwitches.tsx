import type {ReactElement} from 'react';

import {readStoredSettings} from '../preview/previewControls';
import {getDeviceControls, restartApp} from './phoneFrame';

const SWITCHES = [
  {setting: 'isAirplaneMode', label: 'Airplane mode'},
  {setting: 'isCameraDenied', label: 'Deny camera'},
  {setting: 'isLocationDenied', label: 'Deny location'},
  {setting: 'isNotificationDenied', label: 'Deny notifications'},
  {setting: 'isStorageFull', label: 'Storage full'},
] as const;

export function DeviceSwitches(): ReactElement {
  const storedSettings = readStoredSettings();
  return (
    <>
      <h2>Phone</h2>
      {SWITCHES.map(({setting, label}) => (
        <label key={setting}>
          {label}
          <input
            type="checkbox"
            defaultChecked={storedSettings[setting]}
            onChange={event =>
              getDeviceControls()?.updateSettings({[setting]: event.target.checked})
            }
          />
        </label>
      ))}
      <button onClick={restartApp}>Restart the app</button>
    </>
  );
}
