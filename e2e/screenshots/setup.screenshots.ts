import {createCatalog} from '../../dev/demo/fleet';
import {captureScreen, captureWithText} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {fillFields, launchAppAs, tapButton, tapTab, updateDeviceSettings} from '../support/phone';
import {chooseSpreadsheet, openSetupTab} from '../support/setup';

const LONG_NAME = 'Artisan sparkling elderflower lemonade, limited edition 75 cl';

test('first run and list states', async ({page, business}) => {
  const response = Promise.withResolvers<void>();
  await launchAppAs(page, business.manager);
  await page.route(/\/products\?/, route =>
    response.promise.then(() => route.fulfill({status: 500})),
  );
  await tapTab(page, 'Setup');
  await captureScreen(page, 'setup-loading');
  response.resolve();
  await captureWithText(page, 'Retry', 'setup-failed');
  await page.unrouteAll();
  await tapButton(page, 'Retry');
  await captureWithText(page, 'No products yet', 'setup-empty');

  await tapButton(page, 'Add first product');
  await fillFields(page, {Cost: '1.2.3'});
  await tapButton(page, 'Save product');
  await captureWithText(page, 'Enter a price.', 'setup-product-invalid');
  await updateDeviceSettings(page, {isCameraDenied: true});
  await tapButton(page, 'Scan barcode');
  await captureWithText(page, 'Camera access is off', 'setup-scanner-denied');
  await updateDeviceSettings(page, {isCameraDenied: false, isAirplaneMode: true});
  await tapButton(page, 'Try again');
  await captureScreen(page, 'setup-scanner');
  await tapButton(page, 'Close');
  await fillFields(page, {Name: 'Cola 330 ml', Price: '1.50', Cost: '0.55'});
  await tapButton(page, 'Save product');
  await captureWithText(page, 'Can’t reach Fillrun', 'setup-product-offline');
  await updateDeviceSettings(page, {isAirplaneMode: false});
  await tapButton(page, 'Save product');
  await captureWithText(page, 'Next: Add a warehouse', 'setup-next-step');
  await tapTab(page, 'Sales');
  await captureWithText(page, '1 of 4 done', 'setup-checklist');
});

test('products, prices and warehouses', async ({page, business}) => {
  const {drinks} = await createCatalog(business);
  const product = await business.addProduct({name: LONG_NAME, price: '12500.00', cost: '9800.00'});
  const machine = await business.addMachine({
    slots: [product, ...drinks.slice(0, 4)].map(({id}) => ({productId: id})),
  });
  await business.manager.api.post(`/machines/${machine.id}/prices`, {
    prices: [{productId: product.id, price: '13000.00'}],
  });
  await business.addWarehouse('North industrial park, unit 14, behind the freight terminal');
  await launchAppAs(page, business.manager);

  await openSetupTab(page, 'Warehouses');
  await captureWithText(page, 'Supplies 1 machine', 'setup-warehouses');
  await tapButton(page, /^Main warehouse/);
  await captureScreen(page, 'setup-warehouse-editor');
  await tapButton(page, 'Close');
  await page.getByRole('radio', {name: 'Archived'}).click();
  await captureWithText(page, 'No archived warehouses', 'setup-none-archived');
  await openSetupTab(page, 'Products');
  await captureWithText(page, LONG_NAME, 'setup-products');
  await tapButton(page, /^Artisan/);
  await captureWithText(page, 'at Library lobby', 'setup-product-editor');
  await tapButton(page, /^Prices per machine/);
  await captureScreen(page, 'setup-price-overrides');
  await tapButton(page, /^Library lobby/);
  await captureWithText(page, 'Usually', 'setup-machine-prices');
  await updateDeviceSettings(page, {isAirplaneMode: true});
  await fillFields(page, {'Price of Spring water': '1.75'});
  await tapButton(page, 'Save prices');
  await captureWithText(page, 'Can’t reach Fillrun', 'setup-machine-prices-offline');
});

test('import', async ({page, business}) => {
  await launchAppAs(page, business.manager);
  await openSetupTab(page, 'Machines');
  await tapButton(page, 'Import a spreadsheet');
  await captureScreen(page, 'setup-import-start');
  await chooseSpreadsheet(page, 'empty.csv', '');
  await captureWithText(page, 'no rows', 'setup-import-failed');

  const rows = [
    'Building,Type,Coil,Item,Price,Capacity',
    'Library,Drinks,A1,Cola 330 ml,1.50,10',
    `Library,Drinks,A2,"${LONG_NAME}",12500.00,8`,
    'Library,Snacks,A1,Salted chips,1.25,12',
    'Library,Snacks,A2,Pretzels,1.25,',
    'Gym,Drinks,A1,Water,free,10',
  ];
  await chooseSpreadsheet(page, 'Campus machines 2027.csv', rows.join('\n'));
  await captureWithText(page, 'Which column', 'setup-import-unmatched');
  await tapButton(page, 'Match columns');
  await captureScreen(page, 'setup-import-columns');
  await tapButton(page, /^Machine name/);
  await page.getByRole('checkbox', {name: 'Building'}).click();
  await page.getByRole('checkbox', {name: 'Type'}).click();
  await captureScreen(page, 'setup-import-column-picker');
  await tapButton(page, 'Done');
  await tapButton(page, 'Show preview');
  await captureWithText(page, 'Capacity is missing.', 'setup-import-refused');
  await tapButton(page, 'Set a capacity');
  await captureScreen(page, 'setup-import-defaults');
  await tapButton(page, 'Close');
  await page.getByRole('radio', {name: 'To add'}).click();
  await captureScreen(page, 'setup-import-added');
  await tapButton(page, 'Import');
  await captureScreen(page, 'setup-import-confirm');

  await page.route(/\/imports\/[^/]+$/, async route => {
    const job = await (await route.fetch()).json();
    await route.fulfill({json: {...job, status: 'applying', progressPct: 62}});
  });
  await tapButton(page, 'Import 3 rows');
  await captureWithText(page, '62%', 'setup-import-progress');
  await page.unrouteAll({behavior: 'wait'});
  await captureWithText(page, 'Import complete', 'setup-import-complete');
});
