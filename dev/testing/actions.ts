import {fireEvent, screen} from '@testing-library/react-native';

/** Presses the last match, because an open sheet comes after the screen that it covers. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(role, {name});
  await fireEvent.press(controls.reduce((_previous, control) => control));
}
