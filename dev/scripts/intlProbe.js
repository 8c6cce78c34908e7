/** An entry file for checkNative.ts that exercises every use of Intl in the app. */
import '../../src/device/native/intlPolyfills';

import {getLocalDate} from '../../src/domain/dates';
import {formatTimestamp} from '../../src/utils/formatDates';
import {formatMoney} from '../../src/utils/formatNumbers';

global.probeOutput = [
  getLocalDate('2027-01-11T02:30:00Z', 'America/New_York'),
  formatTimestamp('2027-07-01T12:00:00Z', 'dayWithTime', 'Asia/Kolkata'),
  formatMoney('1234.50', 'USD'),
  formatMoney('1500.00', 'JPY'),
].join(' | ');
