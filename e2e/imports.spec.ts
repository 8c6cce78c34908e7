import {expect, test} from './support/fixtures';
import {fillFields, launchAppAs, tapButton} from './support/phone';
import {chooseSpreadsheet, openSetupTab} from './support/setup';

test('products are previewed by row and cause, then imported without the refused row', async ({
  page,
  business,
}) => {
  await business.addProduct({name: 'Cola', price: '1.50'});
  await launchAppAs(page, business.manager);
  await openSetupTab(page, 'Products');
  await tapButton(page, 'Import');

  await chooseSpreadsheet(
    page,
    'prices.csv',
    'Price list\n\nITEM;PRICE;UPC\nCola;$1,75;\nWater;;012345678905\nChips;1,25;4.9E+10',
  );
  await expect(
    page.getByText('The spreadsheet shortened this barcode to “4.9E+10”.'),
  ).toBeVisible();
  await tapButton(page, 'Set a price');
  await fillFields(page, {'Price of new products': '1.10'});
  await tapButton(page, 'Show preview');
  await expect(page.getByRole('radio', {name: 'Refused: 1'})).toBeChecked();
  await page.getByRole('radio', {name: 'To change: 1'}).click();
  await expect(page.getByText('Price: $1.50 → $1.75')).toBeVisible();
  await tapButton(page, 'Import');
  await tapButton(page, 'Import 2 rows');
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', {name: /\$/})).toHaveText([
    /Cola\$1\.75/,
    /Water012345678905\$1\.10/,
  ]);
});

test('machines and slots are imported from columns that the manager assigns', async ({
  page,
  business,
}) => {
  await business.addProduct({name: 'Cola'});
  await launchAppAs(page, business.manager);
  await openSetupTab(page, 'Machines');
  await tapButton(page, 'Import a spreadsheet');

  await chooseSpreadsheet(
    page,
    'fleet.csv',
    'Building,Floor,Coil,Item,Holds\nGym,East,0001,Cola,12\nGym,East,0002,Cola,8',
  );
  await tapButton(page, 'Match columns');
  await tapButton(page, /^Machine name/);
  await page.getByRole('checkbox', {name: 'Building'}).click();
  await page.getByRole('checkbox', {name: 'Floor'}).click();
  await tapButton(page, 'Done');
  await tapButton(page, /^Capacity/);
  await page.getByRole('radio', {name: 'Holds'}).click();
  await tapButton(page, 'Show preview');
  await expect(page.getByText('New: 1 machine, 2 slots, 1 warehouse')).toBeVisible();
  await tapButton(page, 'Import');
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', {name: /^Gym East.*2 slots/})).toBeVisible();
});
