import {pollUntil} from '../dev/client/pollUntil';
import {listLinkTokens} from '../dev/client/signIn';
import {uploadServiceVisit} from '../dev/client/visits';
import {createRange} from '../src/utils/numbers';
import {expect, test} from './support/fixtures';
import {
  fillFields,
  getServerUrls,
  launchApp,
  launchAppAs,
  tapButton,
  tapTab,
} from './support/phone';
import {startRoute} from './support/routes';
import {expectFigure} from './support/sales';
import {openSetupTab, swipeRowOpen} from './support/setup';
import {completeVisit, countSlots} from './support/stop';

test('acceptance 1: a new manager sees the empty state and adds the first product', async ({
  page,
  business,
}) => {
  await launchAppAs(page, business.manager);
  await openSetupTab(page, 'Products');
  await expect(page.getByRole('heading', {name: 'No products yet'})).toBeVisible();

  await tapButton(page, 'Add first product');
  await fillFields(page, {Name: 'Cola 330 ml', Price: '1.50'});
  await tapButton(page, 'Save product');

  await expect(page.getByRole('button', {name: 'Cola 330 ml $1.50'})).toBeVisible();
});

test('Undo brings back a product that a swipe archived', async ({page, business}) => {
  await business.addProduct();
  await launchAppAs(page, business.manager);
  await openSetupTab(page, 'Products');
  const row = page.getByRole('button', {name: 'Cola 330 ml $2.00'});

  await swipeRowOpen(row);
  await tapButton(page, 'Archive');
  await expect(page.getByRole('heading', {name: 'No products yet'})).toBeVisible();
  await tapButton(page, 'Undo');

  await expect(row).toBeVisible();
});

test('a swiped row closes when the list recycles it', async ({page, business}) => {
  await Promise.all(
    createRange(40).map(index => business.addProduct({name: `Snack ${index + 10}`})),
  );
  await launchAppAs(page, business.manager);
  await openSetupTab(page, 'Products');
  const firstRow = page.getByRole('button', {name: 'Snack 10 $2.00'});
  const archiveButton = page.getByRole('button', {name: 'Archive', exact: true});
  await swipeRowOpen(firstRow);
  await expect(archiveButton).toBeVisible();

  await page.mouse.wheel(0, 1200);

  await expect(firstRow).toBeHidden();
  await expect(archiveButton).toBeHidden();
});

test('a machine’s own price applies to its later sales only', async ({page, business}) => {
  const {manager} = business;
  const cola = await business.addProduct({price: '2.00'});
  const slots = [{productId: cola.id, level: 10}];
  const airport = await business.addMachine({name: 'Airport', slots});
  const library = await business.addMachine({slots});
  await uploadServiceVisit(manager, airport, {counts: [9]});
  await launchAppAs(page, manager);

  await tapTab(page, 'Machines');
  await tapButton(page, /^Airport/);
  await tapButton(page, 'Prices');
  await fillFields(page, {'Price of Cola 330 ml': '3,50'});
  await tapButton(page, 'Save prices');
  await expect(page.getByText('Prices saved')).toBeVisible();
  await uploadServiceVisit(manager, airport, {counts: [6]});
  await uploadServiceVisit(manager, library, {counts: [5]});

  await tapButton(page, 'Back');
  await tapTab(page, 'Sales');
  // 1 × 2.00 and 4 × 3.50 at the airport, and 5 × 2.00 at the library.
  await expectFigure(page, 'Revenue: $26.00');
});

test('a new e-mail address reaches a first sale through the screens alone', async ({page}) => {
  test.slow();
  const email = `${crypto.randomUUID()}@example.com`;

  await test.step('sign in and create the organization', async () => {
    await launchApp(page);
    await fillFields(page, {'E-mail': email});
    await tapButton(page, 'Send sign-in link');
    const code = await pollUntil(
      'the sign-in mail',
      async () => (await listLinkTokens(getServerUrls().inboxUrl, email))[0],
    );
    await fillFields(page, {Code: code});
    await tapButton(page, 'Sign in');
    await tapButton(page, /^Create an organization/);
    await fillFields(page, {'Your name': 'Sam Okafor', 'Organization name': 'Okafor Snacks'});
    await tapButton(page, 'Create organization');
  });

  await test.step('follow the checklist', async () => {
    await tapButton(page, /Add your products/);
    await tapButton(page, 'Add first product');
    await fillFields(page, {Name: 'Cola 330 ml', Price: '1,50'});
    await tapButton(page, 'Save product');

    await tapButton(page, 'Next: Add a warehouse');
    await tapButton(page, 'Add first warehouse');
    await fillFields(page, {Name: 'Garage'});
    await tapButton(page, 'Save warehouse');

    await tapButton(page, 'Next: Add your machines');
    await tapButton(page, 'Add first machine');
    await fillFields(page, {Name: 'Gym entrance', Location: 'Northside Gym'});
    await tapButton(page, 'Next: slots');
    await fillFields(page, {Rows: '1', Columns: '1'});
    await tapButton(page, 'Create 1 slot');
    await tapButton(page, 'Cola 330 ml');
    await fillFields(page, {'In it now': '8'});
    await tapButton(page, 'Save');

    await tapButton(page, 'Next: Plan a route');
    await fillFields(page, {Name: 'My round'});
    await tapButton(page, 'Add machines');
    await page.getByRole('checkbox', {name: 'Gym entrance'}).click();
    await tapButton(page, 'Add 1 machine');
    await tapButton(page, 'Save');
  });

  await test.step('drive the route', async () => {
    await tapTab(page, 'Today');
    await startRoute(page);
    await countSlots(page, [3]);
    await completeVisit(page, 'I filled up with spares');
    await tapButton(page, 'Done');
  });

  await tapTab(page, 'Sales');
  await expectFigure(page, 'Revenue: $7.50');
  await expectFigure(page, 'Units sold: 5');
});
