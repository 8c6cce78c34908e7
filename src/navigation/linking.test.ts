import {parseLinkToken} from './linking';

test.each([
  ['fillrun://auth/open?token=ABCD2345EFGH', 'ABCD2345EFGH'],
  ['https://api.example.com/auth/open?utm_source=mail&token=ABCD2345EFGH', 'ABCD2345EFGH'],
  ['fillrun://auth/open', null],
  ['fillrun://other?token=ABCD2345EFGH', null],
])('the token of %s is %s', (url, expected) => {
  expect(parseLinkToken(url)).toBe(expected);
});
