import SystemFetch from 'react-native-background-fetch';

import type {BackgroundFetch} from '../DeviceServices';

// In minutes; the shortest interval that iOS accepts.
const SCHEDULE = {minimumFetchInterval: 15};

/** For iOS. Android uses backgroundFetch.android.ts. */
export const backgroundFetch: BackgroundFetch = {
  registerTask(task) {
    async function runTask(taskId: string): Promise<void> {
      try {
        await task();
      } finally {
        SystemFetch.finish(taskId);
      }
    }

    // iOS rejects while the user has Background App Refresh turned off.
    SystemFetch.configure(SCHEDULE, runTask, SystemFetch.finish).catch(error =>
      console.warn('Background fetch is unavailable', error),
    );
  },
};
