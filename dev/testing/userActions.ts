import {fireEvent, screen} from '@testing-library/react-native';

import {pressControl} from './actions';

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
