import type {Account} from '../dev/client/Business';
import {uploadServiceVisit} from '../dev/client/visits';
import type {Machine, Visit} from '../src/services/generatedApi';
import {expect, test} from './support/fixtures';
import {fillFields, launchAppAs, tapButton} from './support/phone';
import {addColaMachine, startRoute} from './support/routes';
import {expectFigure} from './support/sales';
import {completeVisit, countSlots, openMachine} from './support/stop';

async function listVisits({api}: Account, machine: Machine) {
  return (await api.get<{results: {id: string}[]}>(`/visits?machineId=${machine.id}`)).results;
}

/** Waits until the server has `visitCount` visits of the machine, and returns the latest. */
async function waitForVisit(account: Account, machine: Machine, visitCount = 1) {
  await expect.poll(() => listVisits(account, machine)).toHaveLength(visitCount);
  const [latestVisit] = await listVisits(account, machine);
  return account.api.get<Visit>(`/visits/${latestVisit?.id}`);
}

async function getLevels({api}: Account, machine: Machine) {
  return (await api.get<Machine>(`/machines/${machine.id}`)).slots.map(slot => slot.level);
}

test('acceptance 5: a count of 3 and a fill of 7 after a level of 8 sells 5 for 10.00', async ({
  page,
  business,
  driver,
}) => {
  const machine = await addColaMachine(business, driver, [{level: 8}]);
  await launchAppAs(page, driver);
  await openMachine(page);
  await tapButton(page, 'Visit now');

  await countSlots(page, [3]);
  await expect(page.getByText('Expected 8 · add 7')).toBeVisible();
  await completeVisit(page);

  const visit = await waitForVisit(business.manager, machine);
  expect(visit.lines).toMatchObject([{counted: 3, filled: 7, unitsSold: 5, revenue: '10.00'}]);
  expect(await getLevels(business.manager, machine)).toEqual([10]);
});

test('acceptance 6: a fill of 7 on a count of 4 of 10 blocks saving', async ({
  page,
  business,
  driver,
}) => {
  const machine = await addColaMachine(business, driver, [{level: 4}]);
  await launchAppAs(page, driver);
  await startRoute(page);

  await countSlots(page, [4]);
  await tapButton(page, 'A1 fill to: 10');
  await tapButton(page, 'Add: 6');
  await tapButton(page, '7');
  await tapButton(page, 'Complete visit');

  await expect(page.getByRole('alert')).toHaveText('A1 holds only 10.');

  // The only visit that reaches the server is the corrected one.
  await tapButton(page, 'Delete digit');
  await tapButton(page, '5');
  await completeVisit(page);
  const visit = await waitForVisit(business.manager, machine);
  expect(visit.lines).toMatchObject([{counted: 4, filled: 5}]);
});

test('acceptance 7: a swap shows the new product and keeps the old one on the line', async ({
  page,
  business,
  driver,
}) => {
  const lemonade = await business.addProduct({name: 'Lemonade 330 ml'});
  const machine = await addColaMachine(business, driver, [{level: 8}]);
  await launchAppAs(page, driver);
  await openMachine(page);
  await tapButton(page, 'Visit now');

  await countSlots(page, [2]);
  await tapButton(page, 'Swap A1');
  await fillFields(page, {'Search products': 'lem'});
  await tapButton(page, /Lemonade 330 ml/);
  await expect(page.getByRole('textbox', {name: 'Units removed'})).toHaveValue('2');
  await tapButton(page, 'Save swap');
  await completeVisit(page);

  await expect(page.getByLabel(/A1.*Lemonade 330 ml/)).toBeVisible();
  const visit = await waitForVisit(business.manager, machine);
  expect(visit.lines).toMatchObject([
    {productId: lemonade.id, swappedFromProductId: machine.slots[0]?.productId, removed: 2},
  ]);
});

test('acceptance 9: leveling changes the levels and not the sales', async ({
  page,
  secondPage,
  business,
  driver,
}) => {
  const machine = await addColaMachine(business, driver, [{level: 8}, {level: 10}]);
  await uploadServiceVisit(driver, machine, {counts: [3, 10]});
  await launchAppAs(page, driver);
  await openMachine(page);

  await tapButton(page, 'Level stock');
  await expect(page.getByText(/records no sales/)).toBeVisible();
  await countSlots(page, [6, 1]);
  await tapButton(page, 'Save levels');

  expect(await waitForVisit(business.manager, machine, 2)).toMatchObject({kind: 'leveling'});
  expect(await getLevels(business.manager, machine)).toEqual([6, 1]);
  await launchAppAs(secondPage, business.manager);
  await expectFigure(secondPage, 'Revenue: $10.00');
  await expectFigure(secondPage, 'Units sold: 5');
});

for (const viewport of [
  {width: 390, height: 844},
  {width: 320, height: 640},
]) {
  test(`a 40-slot machine takes 41 taps and no scrolling at ${viewport.width} wide`, async ({
    page,
    business,
    driver,
  }) => {
    const slots = [...'ABCDE'].flatMap(row =>
      [1, 2, 3, 4, 5, 6, 7, 8].map(column => ({code: `${row}${column}`, level: column})),
    );
    const machine = await addColaMachine(business, driver, slots);
    await page.setViewportSize(viewport);
    await launchAppAs(page, driver);
    await startRoute(page);
    const taps = await page.evaluateHandle(() => {
      const counter = {count: 0};
      document.addEventListener('pointerdown', () => (counter.count += 1), {capture: true});
      return counter;
    });

    for (const {code, level} of slots) {
      await expect(page.getByRole('button', {name: `${code} count`})).toBeInViewport({ratio: 1});
      await countSlots(page, [level]);
    }
    await completeVisit(page);

    expect(await taps.jsonValue()).toEqual({count: 41});
    expect((await waitForVisit(business.manager, machine)).lines).toHaveLength(40);
  });
}

test('cash collected at a stop shows beside the revenue in Sales', async ({
  page,
  secondPage,
  business,
  driver,
}) => {
  const machine = await addColaMachine(business, driver, [{level: 8}]);
  await launchAppAs(page, driver);
  await startRoute(page);

  await countSlots(page, [3]);
  await tapButton(page, 'Cash collected');
  await fillFields(page, {'Amount in USD': '9,50'});
  await tapButton(page, 'Save amount');
  await completeVisit(page, 'I filled up with spares');

  await waitForVisit(business.manager, machine);
  await launchAppAs(secondPage, business.manager);
  await expectFigure(secondPage, 'Revenue: $10.00');
  await expect(secondPage.getByText('$9.50', {exact: true})).toBeVisible();
});
