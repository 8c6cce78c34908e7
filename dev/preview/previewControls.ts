import {
  createDeviceControls,
  type DeviceControls,
  type DeviceSettings,
} from '../standIns/deviceControls';

const SETTINGS_KEY = 'deviceSettings';

declare global {
  interface Window {
    /** Used by the dev panel and the browser tests. */
    deviceControls: DeviceControls;
  }
}

export function readStoredSettings(): Partial<DeviceSettings> {
  return JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}');
}

/** Returns controls whose settings survive a reload, so the app can start in airplane mode. */
export function createPreviewControls(): DeviceControls {
  const controls = createDeviceControls(readStoredSettings());
  controls.settingsChanges.subscribe(settings =>
    localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
  );
  return controls;
}
