import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../DeviceServices';

export const keyValueStorage: KeyValueStorage = createAsyncStorage('fillrun');
