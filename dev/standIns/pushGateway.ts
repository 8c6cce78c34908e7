import {v4 as createUuid} from 'uuid';

import type {PushGateway} from '../../src/device/DeviceServices';
import type {DeviceControls} from './deviceControls';
import type {Disk} from './storage';

const INSTALLATION_ID_KEY = 'installationId';

/** Logs shown messages in `controls.shownMessages` and reports `controls.messageTaps`. */
export function createPushGateway(disk: Disk, controls: DeviceControls): PushGateway {
  const installationId = disk.get(INSTALLATION_ID_KEY) ?? createUuid();
  disk.set(INSTALLATION_ID_KEY, installationId);
  return {
    register: async () => (controls.settings.isNotificationDenied ? null : installationId),
    async showMessage(message) {
      controls.shownMessages.push(message);
    },
    onMessage: controls.messageTaps.subscribe,
  };
}
