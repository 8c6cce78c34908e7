import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {TextField} from './TextField';

test('an error is announced to screen readers once', async () => {
  await render(<TextField label="Price" value="" error="Enter a price." />);

  await screen.rerender(<TextField label="Price" value=" " error="Enter a price." />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter a price.'],
  ]);
});

test('a number pad has a Done key', async () => {
  await render(<TextField label="Price" inputMode="decimal" />);

  expect(screen.getByLabelText('Price')).toHaveProp('enterKeyHint', 'done');
});
