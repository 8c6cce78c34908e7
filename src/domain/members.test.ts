import {getInitials} from './members';

test.each([
  ['diego  alvarez ruiz', 'DA'],
  ['Maya', 'M'],
  ['𠮷田 太郎', '𠮷太'],
])('the initials of %s are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
