import {render, screen} from '@testing-library/react-native';

import {App} from '../../src/App';
import {createTestPhone, type TestPhone, type TestPhoneOptions} from './createTestPhone';

export async function renderApp(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = createTestPhone(options);
  await render(<App device={phone.device} store={phone.store} />);
  return phone;
}

/** Kills the app and starts it again from a copy of its disk. */
export async function restartApp({backend, disk, controls}: TestPhone): Promise<TestPhone> {
  await screen.unmount();
  return renderApp({backend, disk: new Map(disk), settings: controls.settings});
}
