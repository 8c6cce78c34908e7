// The library's own mock of its native module.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// TZDate extends Date as it loads, and a subclass of Jest's fake Date loses its time zone.
jest.useRealTimers();
require('@date-fns/tz');
jest.useFakeTimers();
