import {getRetryDelayMs} from './retryPolicy';

test('the retry delay doubles up to two minutes', () => {
  expect([1, 2, 3, 7, 2000].map(failureCount => getRetryDelayMs(failureCount, 1))).toEqual([
    2000, 4000, 8000, 120_000, 120_000,
  ]);
});

test('jitter shortens the retry delay by at most half', () => {
  expect(getRetryDelayMs(3, 0)).toBe(4000);
});
