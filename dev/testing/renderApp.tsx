import {render} from '@testing-library/react-native';

import {App} from '../../src/App';
import {createTestPhone, type TestPhone, type TestPhoneOptions} from './createTestPhone';

export async function renderApp(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = createTestPhone(options);
  await render(<App device={phone.device} store={phone.store} />);
  return phone;
}
