import {fireEvent, screen} from '@testing-library/react-native';

/** Presses the last match, because an open sheet comes after the screen that it covers. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(role, {name});
  await fireEvent.press(controls.reduce((_previous, control) => control));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
