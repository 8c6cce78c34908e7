import {baseApi as api} from './baseApi';
export const addTagTypes = ['health', 'sync'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({url: `/health`}),
        providesTags: ['health'],
      }),
      getChanges: build.query<GetChangesApiResponse, GetChangesApiArg>({
        query: queryArg => ({
          url: `/sync`,
          params: {
            since: queryArg.since,
          },
        }),
        providesTags: ['sync'],
      }),
    }),
    overrideExisting: false,
  });
export {injectedRtkApi as api};
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetChangesApiResponse = /** status 200  */ SyncChanges;
export type GetChangesApiArg = {
  /** The last cursor */
  since?: number;
};
export type ErrorDetail = {
  code: string;
  detail: string;
  /** Such as slots.3.code */
  attr: string | null;
};
export type ErrorResponse = {
  type: 'validation_error' | 'client_error' | 'server_error';
  errors: ErrorDetail[];
};
export type Organization = {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  restockThresholdPct: number;
  createdAt: string;
};
export type Role = 'manager' | 'driver';
export type NotifyPrefs = {
  overdue?: boolean;
  emptySlot?: boolean;
  routeSkipped?: boolean;
  visitCompleted?: boolean;
};
export type Member = {
  uid: string;
  orgId: string;
  email: string;
  displayName: string;
  role: Role;
  notifyPrefs: NotifyPrefs;
  active: boolean;
};
export type Product = {
  id: string;
  orgId: string;
  name: string;
  barcode: string | null;
  price: string;
  /** Absent for drivers */
  cost?: string | null;
  caseSize: number | null;
  archived: boolean;
};
export type Warehouse = {
  id: string;
  orgId: string;
  name: string;
  archived: boolean;
};
export type Route = {
  id: string;
  orgId: string;
  name: string;
  driverUid: string | null;
  weekdays: number[];
  machineIds: string[];
  archived: boolean;
};
export type Slot = {
  id: string;
  machineId: string;
  code: string;
  productId: string | null;
  plannedProductId: string | null;
  capacity: number;
  par: number;
  level: number;
  levelAt: string;
  avgDailyUnits: number;
  isRateMeasured: boolean;
};
export type Machine = {
  id: string;
  orgId: string;
  name: string;
  locationText: string;
  accessNotes: string;
  lat: number | null;
  lng: number | null;
  warehouseId: string;
  serviceIntervalDays: number;
  lastVisitAt: string | null;
  archived: boolean;
  slots: Slot[];
};
export type KitStatus = 'draft' | 'locked' | 'done';
export type StopOutcome = 'pending' | 'completed' | 'skipped';
export type KitStop = {
  machineId: string;
  outcome: StopOutcome;
};
export type KitLine = {
  productId: string;
  qty: number;
  picked: boolean;
};
export type Kit = {
  id: string;
  routeId: string;
  driverUid: string | null;
  date: string;
  status: KitStatus;
  stops: KitStop[];
  lines: KitLine[];
};
export type SyncChanges = {
  cursor: number;
  isFullSync: boolean;
  organization: Organization;
  member: Member;
  products: Product[];
  warehouses: Warehouse[];
  routes: Route[];
  machines: Machine[];
  kits: Kit[];
};
export const {useGetHealthQuery, useGetChangesQuery} = injectedRtkApi;
