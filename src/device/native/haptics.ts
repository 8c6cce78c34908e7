import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from '../DeviceServices';

const FEEDBACK_TYPES = {
  tick: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playFeedback: type => trigger(FEEDBACK_TYPES[type]),
};
