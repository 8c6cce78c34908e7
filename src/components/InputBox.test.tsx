import {act, render} from '@testing-library/react-native';
import {type ComponentRef, createRef} from 'react';
import {Platform, type TextInput} from 'react-native';

import {InputBox} from './InputBox';

test('autoFocus on Android waits until a sheet’s window can open the keyboard', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const ref = createRef<ComponentRef<typeof TextInput>>();
  await render(<InputBox ref={ref} autoFocus />);
  expect(ref.current?.focus).toHaveBeenCalledTimes(0);

  await act(() => jest.advanceTimersByTime(200));

  expect(ref.current?.focus).toHaveBeenCalledTimes(1);
});
