import SystemFetch from 'react-native-background-fetch';

import type {BackgroundFetch} from '../DeviceServices';

const SCHEDULE = {
  // In minutes; the shortest interval that either system accepts.
  minimumFetchInterval: 15,
  requiredNetworkType: SystemFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export const backgroundFetch: BackgroundFetch = {
  registerTask(task) {
    async function runTask(taskId: string): Promise<void> {
      try {
        await task();
      } finally {
        SystemFetch.finish(taskId);
      }
    }

    // Android calls the headless task instead of the configured one once the app is closed.
    SystemFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? SystemFetch.finish(taskId) : runTask(taskId),
    );
    // iOS rejects while the user has Background App Refresh turned off.
    SystemFetch.configure(SCHEDULE, runTask, SystemFetch.finish).catch(error =>
      console.warn('Background fetch is unavailable', error),
    );
  },
};
