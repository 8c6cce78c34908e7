import {captureScreen} from '../support/captureScreen';
import {reduceCapacity, serviceStop, setAirplaneMode, test} from '../support/offline';
import {launchAppAs, tapButton, updateDeviceSettings} from '../support/phone';
import {startRoute} from '../support/routes';
import {countSlots, skipStop, takePhoto} from '../support/stop';

const LONG_NAME = 'Metropolitan Transit Authority maintenance depot, break room';

test('waiting and refused uploads', async ({page, business, driver, machines}) => {
  await business.manager.api.patch(`/machines/${machines.library.id}`, {name: LONG_NAME});
  await launchAppAs(page, driver);
  await setAirplaneMode(page, true);
  await reduceCapacity(business.manager, machines.library);
  await startRoute(page);
  await takePhoto(page);
  await serviceStop(page);
  await page.reload();
  await page.getByText('1 visit is saved on this phone').waitFor();
  await captureScreen(page, 'uploads-banner');

  await tapButton(page, 'Continue');
  await skipStop(page);
  await tapButton(page, /2 visits are saved on this phone/);
  await captureScreen(page, 'uploads-waiting');

  await setAirplaneMode(page, false);
  await page.getByText('1 failed', {exact: true}).waitFor();
  await captureScreen(page, 'uploads-failed');

  await tapButton(page, 'Discard');
  await captureScreen(page, 'uploads-discard');

  await tapButton(page, 'Discard visit');
  await captureScreen(page, 'uploads-empty');
});

test('launch states and a full disk', async ({page, driver}) => {
  await launchAppAs(page, driver);
  await startRoute(page);
  await updateDeviceSettings(page, {isStorageFull: true});
  await countSlots(page, [7]);
  await captureScreen(page, 'uploads-storage-full');

  await updateDeviceSettings(page, {isStorageFull: false, isStorageReadFailing: true});
  await page.reload();
  await page.getByText('Couldn’t open your saved work').waitFor();
  await captureScreen(page, 'startup-storage-failed');

  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.includes('snapshot'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.route('**/api/sync*', () => {});
  await updateDeviceSettings(page, {isStorageReadFailing: false});
  await tapButton(page, 'Retry');
  await captureScreen(page, 'startup-loading');

  await setAirplaneMode(page, true);
  await page.reload();
  await page.getByText('Couldn’t download your data').waitFor();
  await captureScreen(page, 'startup-sync-failed');
});
