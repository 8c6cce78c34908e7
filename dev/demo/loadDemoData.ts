import {ApiClient} from '../client/ApiClient';
import {Business} from '../client/Business';
import {requestLinkToken, type ServerUrls} from '../client/signIn';
import {createCatalog, createRoute} from './fleet';
import {TIME_ZONE} from './history';
import {DEMO_LOGINS} from './logins';
import {CAMPUS_SITES, DOWNTOWN_SITES, INDUSTRIAL_SITES, OPERATOR_SITES} from './sites';

function createBusiness(
  urls: ServerUrls,
  name: string,
  {email, displayName}: typeof DEMO_LOGINS.manager,
): Promise<Business> {
  return Business.create(urls, {name, email, displayName, timeZone: TIME_ZONE});
}

async function createFleetBusiness(urls: ServerUrls): Promise<void> {
  const business = await createBusiness(urls, 'Harbor Vending', DEMO_LOGINS.manager);
  const catalog = await createCatalog(business);
  const driver = await business.addMember('driver', DEMO_LOGINS.driver);
  const secondDriver = await business.addMember('driver', {
    email: 'priya@harbor.example',
    displayName: 'Priya Nair',
  });
  await createRoute(business, catalog, {
    name: 'Downtown',
    driver,
    sites: DOWNTOWN_SITES,
    dueStopCount: 5,
  });
  await createRoute(business, catalog, {
    name: 'Industrial park',
    driver: secondDriver,
    sites: INDUSTRIAL_SITES,
    dueStopCount: 1,
  });
  await createRoute(business, catalog, {
    name: 'Campus',
    driver: secondDriver,
    sites: CAMPUS_SITES,
    dueStopCount: 1,
  });
}

async function createSingleOperator(urls: ServerUrls): Promise<void> {
  const business = await createBusiness(urls, 'Sidekick Snacks', DEMO_LOGINS.operator);
  await createRoute(business, await createCatalog(business), {
    name: 'My route',
    driver: business.manager,
    sites: OPERATOR_SITES,
    dueStopCount: 2,
  });
}

export async function isDemoDataLoaded(urls: ServerUrls): Promise<boolean> {
  const token = await requestLinkToken(urls, DEMO_LOGINS.manager.email);
  const {member} = await new ApiClient(urls.apiUrl).post<{member: object | null}>('/auth/verify', {
    token,
  });
  return member !== null;
}

/** Creates the demo organizations through the public API. */
export async function loadDemoData(urls: ServerUrls): Promise<void> {
  await Promise.all([
    createFleetBusiness(urls),
    createSingleOperator(urls),
    createBusiness(urls, 'Fresh Start Vending', DEMO_LOGINS.newManager),
  ]);
}
