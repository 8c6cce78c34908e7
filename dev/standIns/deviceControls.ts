import type {PushMessage} from '../../src/device/DeviceServices';
import {createEmitter, type Emitter} from '../../src/device/emitter';

export const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  isCameraDenied: false,
  isLocationDenied: false,
  isNotificationDenied: false,
  isStorageReadFailing: false,
  isStorageFull: false,
  /** Added to the system time. */
  clockOffsetMs: 0,
  /** The link that starts the app. */
  launchUrl: null as string | null,
};

export type DeviceSettings = typeof DEFAULT_SETTINGS;

/** The inputs and outputs of the stand-in device, for tests and the dev panel. */
export interface DeviceControls {
  settings: DeviceSettings;
  updateSettings(changes: Partial<DeviceSettings>): void;
  settingsChanges: Emitter<DeviceSettings>;
  /** Emit to open a link in the running app. */
  links: Emitter<string>;
  /** Emit to hold a barcode in front of the open scanner. */
  barcodeScans: Emitter<string>;
  /** Emit to tap a system notification. */
  messageTaps: Emitter<PushMessage>;
  /** Emit to let the system run background fetch. */
  backgroundFetches: Emitter<void>;
  shownMessages: PushMessage[];
  sharedItems: {fileName?: string; text: string}[];
  hapticFeedback: string[];
  systemSettingsOpenCount: number;
}

export function createDeviceControls(
  initialSettings: Partial<DeviceSettings> = {},
): DeviceControls {
  const settings = {...DEFAULT_SETTINGS, ...initialSettings};
  const settingsChanges = createEmitter<DeviceSettings>();
  return {
    settings,
    updateSettings: changes => settingsChanges.emit(Object.assign(settings, changes)),
    settingsChanges,
    links: createEmitter(),
    barcodeScans: createEmitter(),
    messageTaps: createEmitter(),
    backgroundFetches: createEmitter(),
    shownMessages: [],
    sharedItems: [],
    hapticFeedback: [],
    systemSettingsOpenCount: 0,
  };
}
