import {AppRegistry} from 'react-native';

import type {BackgroundFetch} from '../DeviceServices';

/** BackgroundFetchJob.kt starts the task under this key. */
export const backgroundFetch: BackgroundFetch = {
  registerTask: task => AppRegistry.registerHeadlessTask('BackgroundFetch', () => task),
};
