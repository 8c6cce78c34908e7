/** Launches and kills a test phone's store, for tests that render no screen. */
import {PHOTO_PREFIX} from '../standIns/files';
import {createTestPhone, type TestPhone, type TestPhoneOptions} from './createTestPhone';

/** Lets every storage operation and request finish, without reaching a retry delay. */
export async function waitUntilIdle(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

export async function launchPhone(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = createTestPhone(options);
  await waitUntilIdle();
  return phone;
}

export async function setAirplaneMode(phone: TestPhone, isAirplaneMode: boolean): Promise<void> {
  phone.controls.updateSettings({isAirplaneMode});
  await waitUntilIdle();
}

/** Returns a phone that has synced once and then lost its signal. */
export async function launchOfflinePhone(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await launchPhone(options);
  await setAirplaneMode(phone, true);
  return phone;
}

/** Kills the app and launches it in airplane mode from a copy of its disk. */
export function relaunchPhone(phone: TestPhone, options?: TestPhoneOptions): Promise<TestPhone> {
  jest.clearAllTimers();
  return launchPhone({
    backend: phone.backend,
    disk: new Map(phone.disk),
    settings: {isAirplaneMode: true},
    ...options,
  });
}

export function addPhotoFile(phone: TestPhone, photoId: string): void {
  phone.disk.set(PHOTO_PREFIX + photoId, 'data:image/jpeg;base64,');
}
