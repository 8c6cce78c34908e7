import {ApiClient} from '../client/ApiClient';
import {Business} from '../client/Business';
import {requestLinkToken, type ServerUrls} from '../client/signIn';
import {createCatalog, createRoute} from './fleet';
import {TIME_ZONE, uploadHistory} from './history';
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
  const stopsByRoute = await Promise.all([
    createRoute(business, catalog, {name: 'Downtown', driver, sites: DOWNTOWN_SITES}),
    createRoute(business, catalog, {name: 'Docks', driver: secondDriver, sites: INDUSTRIAL_SITES}),
    createRoute(business, catalog, {name: 'Campus', driver: secondDriver, sites: CAMPUS_SITES}),
  ]);
  await uploadHistory(stopsByRoute.flat());
  await markOlderNotificationsRead(business.manager.api);
}

async function markOlderNotificationsRead(api: ApiClient): Promise<void> {
  const {results} = await api.get<{results: {id: string}[]}>('/notifications');
  await api.patch('/notifications', {read: true});
  await api.patch('/notifications', {ids: results.slice(0, 3).map(({id}) => id), read: false});
}

async function createSingleOperator(urls: ServerUrls): Promise<void> {
  const business = await createBusiness(urls, 'Sidekick Snacks', DEMO_LOGINS.operator);
  const route = {name: 'My route', driver: business.manager, sites: OPERATOR_SITES};
  await uploadHistory(await createRoute(business, await createCatalog(business), route));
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
