import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "auth",
  "health",
  "invites",
  "kits",
  "machines",
  "me",
  "members",
  "orgs",
  "products",
  "routes",
  "sales",
  "slots",
  "sync",
  "warehouses",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      sendSignInLink: build.mutation<
        SendSignInLinkApiResponse,
        SendSignInLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/link`,
          method: "POST",
          body: queryArg.signInLinkInputRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      revokeSession: build.mutation<
        RevokeSessionApiResponse,
        RevokeSessionApiArg
      >({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      verifySignInLink: build.mutation<
        VerifySignInLinkApiResponse,
        VerifySignInLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.verifyInputRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
        query: (queryArg) => ({
          url: `/invites`,
          params: {
            page: queryArg.page,
          },
        }),
        providesTags: ["invites"],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites`,
            method: "POST",
            body: queryArg.inviteInputRequest,
          }),
          invalidatesTags: ["invites"],
        },
      ),
      deleteInvite: build.mutation<DeleteInviteApiResponse, DeleteInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites/${queryArg.id}`,
            method: "DELETE",
          }),
          invalidatesTags: ["invites"],
        },
      ),
      redeemInvite: build.mutation<RedeemInviteApiResponse, RedeemInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites/redeem`,
            method: "POST",
            body: queryArg.redeemInputRequest,
          }),
          invalidatesTags: ["invites"],
        },
      ),
      putKit: build.mutation<PutKitApiResponse, PutKitApiArg>({
        query: (queryArg) => ({
          url: `/kits/${queryArg.id}`,
          method: "PUT",
          body: queryArg.kitInputRequest,
        }),
        invalidatesTags: ["kits"],
      }),
      listMachines: build.query<ListMachinesApiResponse, ListMachinesApiArg>({
        query: (queryArg) => ({
          url: `/machines`,
          params: {
            archived: queryArg.archived,
            hasRoute: queryArg.hasRoute,
            needsService: queryArg.needsService,
            page: queryArg.page,
            routeId: queryArg.routeId,
            search: queryArg.search,
          },
        }),
        providesTags: ["machines"],
      }),
      createMachine: build.mutation<
        CreateMachineApiResponse,
        CreateMachineApiArg
      >({
        query: (queryArg) => ({
          url: `/machines`,
          method: "POST",
          body: queryArg.machineInputRequest,
        }),
        invalidatesTags: ["machines"],
      }),
      getMachine: build.query<GetMachineApiResponse, GetMachineApiArg>({
        query: (queryArg) => ({ url: `/machines/${queryArg.id}` }),
        providesTags: ["machines"],
      }),
      updateMachine: build.mutation<
        UpdateMachineApiResponse,
        UpdateMachineApiArg
      >({
        query: (queryArg) => ({
          url: `/machines/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedMachineInputRequest,
        }),
        invalidatesTags: ["machines"],
      }),
      getMachinePrices: build.query<
        GetMachinePricesApiResponse,
        GetMachinePricesApiArg
      >({
        query: (queryArg) => ({ url: `/machines/${queryArg.id}/prices` }),
        providesTags: ["machines"],
      }),
      setMachinePrices: build.mutation<
        SetMachinePricesApiResponse,
        SetMachinePricesApiArg
      >({
        query: (queryArg) => ({
          url: `/machines/${queryArg.id}/prices`,
          method: "POST",
          body: queryArg.machinePricesInputRequest,
        }),
        invalidatesTags: ["machines"],
      }),
      getMachineCounts: build.query<
        GetMachineCountsApiResponse,
        GetMachineCountsApiArg
      >({
        query: () => ({ url: `/machines/counts` }),
        providesTags: ["machines"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.patchedProfileInputRequest,
        }),
        invalidatesTags: ["me"],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["me"],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({
          url: `/members`,
          params: {
            active: queryArg.active,
            page: queryArg.page,
            search: queryArg.search,
          },
        }),
        providesTags: ["members"],
      }),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({ url: `/members/${queryArg.id}` }),
        providesTags: ["members"],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/${queryArg.id}`,
            method: "PATCH",
            body: queryArg.patchedMemberInputRequest,
          }),
          invalidatesTags: ["members"],
        },
      ),
      createOrganization: build.mutation<
        CreateOrganizationApiResponse,
        CreateOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs`,
          method: "POST",
          body: queryArg.organizationInputRequest,
        }),
        invalidatesTags: ["orgs"],
      }),
      updateOrganization: build.mutation<
        UpdateOrganizationApiResponse,
        UpdateOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/current`,
          method: "PATCH",
          body: queryArg.patchedOrganizationSettingsInputRequest,
        }),
        invalidatesTags: ["orgs"],
      }),
      deleteOrganization: build.mutation<
        DeleteOrganizationApiResponse,
        DeleteOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/orgs/current`,
          method: "DELETE",
          params: {
            name: queryArg.name,
          },
        }),
        invalidatesTags: ["orgs"],
      }),
      listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
        query: (queryArg) => ({
          url: `/products`,
          params: {
            archived: queryArg.archived,
            barcode: queryArg.barcode,
            page: queryArg.page,
            search: queryArg.search,
          },
        }),
        providesTags: ["products"],
      }),
      createProduct: build.mutation<
        CreateProductApiResponse,
        CreateProductApiArg
      >({
        query: (queryArg) => ({
          url: `/products`,
          method: "POST",
          body: queryArg.productInputRequest,
        }),
        invalidatesTags: ["products"],
      }),
      getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
        query: (queryArg) => ({ url: `/products/${queryArg.id}` }),
        providesTags: ["products"],
      }),
      updateProduct: build.mutation<
        UpdateProductApiResponse,
        UpdateProductApiArg
      >({
        query: (queryArg) => ({
          url: `/products/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedProductInputRequest,
        }),
        invalidatesTags: ["products"],
      }),
      listPriceOverrides: build.query<
        ListPriceOverridesApiResponse,
        ListPriceOverridesApiArg
      >({
        query: (queryArg) => ({
          url: `/products/${queryArg.id}/price-overrides`,
          params: {
            page: queryArg.page,
          },
        }),
        providesTags: ["products"],
      }),
      listRoutes: build.query<ListRoutesApiResponse, ListRoutesApiArg>({
        query: (queryArg) => ({
          url: `/routes`,
          params: {
            archived: queryArg.archived,
            page: queryArg.page,
            search: queryArg.search,
          },
        }),
        providesTags: ["routes"],
      }),
      createRoute: build.mutation<CreateRouteApiResponse, CreateRouteApiArg>({
        query: (queryArg) => ({
          url: `/routes`,
          method: "POST",
          body: queryArg.routeInputRequest,
        }),
        invalidatesTags: ["routes"],
      }),
      getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
        query: (queryArg) => ({ url: `/routes/${queryArg.id}` }),
        providesTags: ["routes"],
      }),
      updateRoute: build.mutation<UpdateRouteApiResponse, UpdateRouteApiArg>({
        query: (queryArg) => ({
          url: `/routes/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedRouteInputRequest,
        }),
        invalidatesTags: ["routes"],
      }),
      getSales: build.query<GetSalesApiResponse, GetSalesApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          params: {
            from: queryArg["from"],
            machineId: queryArg.machineId,
            productId: queryArg.productId,
            routeId: queryArg.routeId,
            to: queryArg.to,
          },
        }),
        providesTags: ["sales"],
      }),
      exportSales: build.query<ExportSalesApiResponse, ExportSalesApiArg>({
        query: (queryArg) => ({
          url: `/sales/export`,
          params: {
            from: queryArg["from"],
            machineId: queryArg.machineId,
            productId: queryArg.productId,
            routeId: queryArg.routeId,
            to: queryArg.to,
          },
        }),
        providesTags: ["sales"],
      }),
      listMachineSales: build.query<
        ListMachineSalesApiResponse,
        ListMachineSalesApiArg
      >({
        query: (queryArg) => ({
          url: `/sales/machines`,
          params: {
            from: queryArg["from"],
            machineId: queryArg.machineId,
            page: queryArg.page,
            productId: queryArg.productId,
            routeId: queryArg.routeId,
            to: queryArg.to,
          },
        }),
        providesTags: ["sales"],
      }),
      listProductSales: build.query<
        ListProductSalesApiResponse,
        ListProductSalesApiArg
      >({
        query: (queryArg) => ({
          url: `/sales/products`,
          params: {
            from: queryArg["from"],
            machineId: queryArg.machineId,
            page: queryArg.page,
            productId: queryArg.productId,
            routeId: queryArg.routeId,
            to: queryArg.to,
          },
        }),
        providesTags: ["sales"],
      }),
      listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
        query: (queryArg) => ({
          url: `/slots`,
          params: {
            archived: queryArg.archived,
            machineId: queryArg.machineId,
            page: queryArg.page,
          },
        }),
        providesTags: ["slots"],
      }),
      createSlot: build.mutation<CreateSlotApiResponse, CreateSlotApiArg>({
        query: (queryArg) => ({
          url: `/slots`,
          method: "POST",
          body: queryArg.slotInputRequest,
        }),
        invalidatesTags: ["slots"],
      }),
      getSlot: build.query<GetSlotApiResponse, GetSlotApiArg>({
        query: (queryArg) => ({ url: `/slots/${queryArg.id}` }),
        providesTags: ["slots"],
      }),
      updateSlot: build.mutation<UpdateSlotApiResponse, UpdateSlotApiArg>({
        query: (queryArg) => ({
          url: `/slots/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedSlotUpdateRequest,
        }),
        invalidatesTags: ["slots"],
      }),
      getChanges: build.query<GetChangesApiResponse, GetChangesApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          params: {
            since: queryArg.since,
          },
        }),
        providesTags: ["sync"],
      }),
      listWarehouses: build.query<
        ListWarehousesApiResponse,
        ListWarehousesApiArg
      >({
        query: (queryArg) => ({
          url: `/warehouses`,
          params: {
            archived: queryArg.archived,
            page: queryArg.page,
            search: queryArg.search,
          },
        }),
        providesTags: ["warehouses"],
      }),
      createWarehouse: build.mutation<
        CreateWarehouseApiResponse,
        CreateWarehouseApiArg
      >({
        query: (queryArg) => ({
          url: `/warehouses`,
          method: "POST",
          body: queryArg.warehouseInputRequest,
        }),
        invalidatesTags: ["warehouses"],
      }),
      getWarehouse: build.query<GetWarehouseApiResponse, GetWarehouseApiArg>({
        query: (queryArg) => ({ url: `/warehouses/${queryArg.id}` }),
        providesTags: ["warehouses"],
      }),
      updateWarehouse: build.mutation<
        UpdateWarehouseApiResponse,
        UpdateWarehouseApiArg
      >({
        query: (queryArg) => ({
          url: `/warehouses/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedWarehouseInputRequest,
        }),
        invalidatesTags: ["warehouses"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type SendSignInLinkApiResponse = unknown;
export type SendSignInLinkApiArg = {
  signInLinkInputRequest: SignInLinkInputRequest;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type VerifySignInLinkApiResponse = /** status 200  */ Session;
export type VerifySignInLinkApiArg = {
  verifyInputRequest: VerifyInputRequest;
};
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type ListInvitesApiResponse = /** status 200  */ PaginatedInviteList;
export type ListInvitesApiArg = {
  page?: number;
};
export type CreateInviteApiResponse = /** status 201  */ Invite;
export type CreateInviteApiArg = {
  inviteInputRequest: InviteInputRequest;
};
export type DeleteInviteApiResponse = unknown;
export type DeleteInviteApiArg = {
  id: string;
};
export type RedeemInviteApiResponse = /** status 200  */ Member;
export type RedeemInviteApiArg = {
  redeemInputRequest: RedeemInputRequest;
};
export type PutKitApiResponse = /** status 200  */ Kit | /** status 201  */ Kit;
export type PutKitApiArg = {
  id: string;
  kitInputRequest: KitInputRequest;
};
export type ListMachinesApiResponse =
  /** status 200  */ PaginatedMachineSummaryList;
export type ListMachinesApiArg = {
  archived?: boolean;
  hasRoute?: boolean;
  needsService?: boolean;
  page?: number;
  routeId?: string;
  search?: string;
};
export type CreateMachineApiResponse = /** status 201  */ Machine;
export type CreateMachineApiArg = {
  machineInputRequest: MachineInputRequest;
};
export type GetMachineApiResponse = /** status 200  */ Machine;
export type GetMachineApiArg = {
  id: string;
};
export type UpdateMachineApiResponse = /** status 200  */ Machine;
export type UpdateMachineApiArg = {
  id: string;
  patchedMachineInputRequest: PatchedMachineInputRequest;
};
export type GetMachinePricesApiResponse = /** status 200  */ MachinePrices;
export type GetMachinePricesApiArg = {
  id: string;
};
export type SetMachinePricesApiResponse = unknown;
export type SetMachinePricesApiArg = {
  id: string;
  machinePricesInputRequest: MachinePricesInputRequest;
};
export type GetMachineCountsApiResponse = /** status 200  */ MachineCounts;
export type GetMachineCountsApiArg = void;
export type GetMeApiResponse = /** status 200  */ Member;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200  */ Member;
export type UpdateMeApiArg = {
  patchedProfileInputRequest: PatchedProfileInputRequest;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type ListMembersApiResponse = /** status 200  */ PaginatedTeamMemberList;
export type ListMembersApiArg = {
  active?: boolean;
  page?: number;
  search?: string;
};
export type GetMemberApiResponse = /** status 200  */ TeamMember;
export type GetMemberApiArg = {
  id: string;
};
export type UpdateMemberApiResponse = /** status 200  */ TeamMember;
export type UpdateMemberApiArg = {
  id: string;
  patchedMemberInputRequest: PatchedMemberInputRequest;
};
export type CreateOrganizationApiResponse = /** status 201  */ Member;
export type CreateOrganizationApiArg = {
  organizationInputRequest: OrganizationInputRequest;
};
export type UpdateOrganizationApiResponse = /** status 200  */ Organization;
export type UpdateOrganizationApiArg = {
  patchedOrganizationSettingsInputRequest: PatchedOrganizationSettingsInputRequest;
};
export type DeleteOrganizationApiResponse = unknown;
export type DeleteOrganizationApiArg = {
  /** The organization's name, as confirmation */
  name: string;
};
export type ListProductsApiResponse = /** status 200  */ PaginatedProductList;
export type ListProductsApiArg = {
  archived?: boolean;
  /** Leading zeros are ignored */
  barcode?: string;
  page?: number;
  search?: string;
};
export type CreateProductApiResponse = /** status 201  */ Product;
export type CreateProductApiArg = {
  productInputRequest: ProductInputRequest;
};
export type GetProductApiResponse = /** status 200  */ Product;
export type GetProductApiArg = {
  id: string;
};
export type UpdateProductApiResponse = /** status 200  */ Product;
export type UpdateProductApiArg = {
  id: string;
  patchedProductInputRequest: PatchedProductInputRequest;
};
export type ListPriceOverridesApiResponse =
  /** status 200  */ PaginatedPriceOverrideList;
export type ListPriceOverridesApiArg = {
  id: string;
  page?: number;
};
export type ListRoutesApiResponse =
  /** status 200  */ PaginatedRouteSummaryList;
export type ListRoutesApiArg = {
  archived?: boolean;
  page?: number;
  search?: string;
};
export type CreateRouteApiResponse = /** status 201  */ RouteDetail;
export type CreateRouteApiArg = {
  routeInputRequest: RouteInputRequest;
};
export type GetRouteApiResponse = /** status 200  */ RouteDetail;
export type GetRouteApiArg = {
  id: string;
};
export type UpdateRouteApiResponse = /** status 200  */ RouteDetail;
export type UpdateRouteApiArg = {
  id: string;
  patchedRouteInputRequest: PatchedRouteInputRequest;
};
export type GetSalesApiResponse = /** status 200  */ SalesSummary;
export type GetSalesApiArg = {
  /** The first day */
  from: string;
  machineId?: string;
  productId?: string;
  routeId?: string;
  /** The last day, included */
  to: string;
};
export type ExportSalesApiResponse = /** status 200  */ string;
export type ExportSalesApiArg = {
  /** The first day */
  from: string;
  machineId?: string;
  productId?: string;
  routeId?: string;
  /** The last day, included */
  to: string;
};
export type ListMachineSalesApiResponse =
  /** status 200  */ PaginatedMachineSalesList;
export type ListMachineSalesApiArg = {
  /** The first day */
  from: string;
  machineId?: string;
  page?: number;
  productId?: string;
  routeId?: string;
  /** The last day, included */
  to: string;
};
export type ListProductSalesApiResponse =
  /** status 200  */ PaginatedProductSalesList;
export type ListProductSalesApiArg = {
  /** The first day */
  from: string;
  machineId?: string;
  page?: number;
  productId?: string;
  routeId?: string;
  /** The last day, included */
  to: string;
};
export type ListSlotsApiResponse = /** status 200  */ PaginatedSlotList;
export type ListSlotsApiArg = {
  archived?: boolean;
  machineId?: string;
  page?: number;
};
export type CreateSlotApiResponse = /** status 201  */ Slot;
export type CreateSlotApiArg = {
  slotInputRequest: SlotInputRequest;
};
export type GetSlotApiResponse = /** status 200  */ Slot;
export type GetSlotApiArg = {
  id: string;
};
export type UpdateSlotApiResponse = /** status 200  */ Slot;
export type UpdateSlotApiArg = {
  id: string;
  patchedSlotUpdateRequest: PatchedSlotUpdateRequest;
};
export type GetChangesApiResponse = /** status 200  */ SyncChanges;
export type GetChangesApiArg = {
  /** The last cursor */
  since?: number;
};
export type ListWarehousesApiResponse =
  /** status 200  */ PaginatedWarehouseSummaryList;
export type ListWarehousesApiArg = {
  archived?: boolean;
  page?: number;
  search?: string;
};
export type CreateWarehouseApiResponse = /** status 201  */ Warehouse;
export type CreateWarehouseApiArg = {
  warehouseInputRequest: WarehouseInputRequest;
};
export type GetWarehouseApiResponse = /** status 200  */ Warehouse;
export type GetWarehouseApiArg = {
  id: string;
};
export type UpdateWarehouseApiResponse = /** status 200  */ Warehouse;
export type UpdateWarehouseApiArg = {
  id: string;
  patchedWarehouseInputRequest: PatchedWarehouseInputRequest;
};
export type ErrorDetail = {
  code: string;
  detail: string;
  /** Such as slots.3.code */
  attr: string | null;
};
export type ErrorResponse = {
  type: "validation_error" | "client_error" | "server_error";
  errors: ErrorDetail[];
};
export type SignInLinkInputRequest = {
  email: string;
};
export type Role = "manager" | "driver";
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
export type Session = {
  token: string;
  member: Member | null;
};
export type VerifyInputRequest = {
  token: string;
  /** Delete a deactivated membership instead of answering 403 */
  leaveIfDeactivated?: boolean;
};
export type Invite = {
  id: string;
  code: string;
  orgId: string;
  role: Role;
  expiresAt: string;
  usedBy: string | null;
};
export type PaginatedInviteList = {
  results: Invite[];
  next: string | null;
};
export type InviteInputRequest = {
  role: Role;
};
export type RedeemInputRequest = {
  code: string;
  displayName: string;
};
export type KitStatus = "draft" | "locked" | "done";
export type StopOutcome = "pending" | "completed" | "skipped";
export type KitStop = {
  machineId: string;
  outcome: StopOutcome;
};
export type KitLine = {
  productId: string;
  qty: number;
  neededQty: number;
  picked: boolean;
};
export type Kit = {
  id: string;
  routeId: string;
  driverUid: string | null;
  date: string;
  status: KitStatus;
  revision: number;
  excludedMachineIds: string[];
  stops: KitStop[];
  lines: KitLine[];
};
export type KitStopRequest = {
  machineId: string;
  outcome: StopOutcome;
};
export type KitLineInputRequest = {
  productId: string;
  qty: number;
  /** Defaults to qty */
  neededQty?: number;
  picked: boolean;
};
export type KitInputRequest = {
  routeId: string;
  date: string;
  status: KitStatus;
  /** A draft with a lower revision than the stored draft is ignored */
  revision?: number;
  excludedMachineIds?: string[];
  stops: KitStopRequest[];
  lines: KitLineInputRequest[];
};
export type ServiceReason = "emptySlot" | "lowStock" | "overdue";
export type MachineSummary = {
  id: string;
  name: string;
  locationText: string;
  warehouseId: string;
  serviceIntervalDays: number;
  lastVisitAt: string | null;
  archived: boolean;
  slotCount: number;
  /** Null if no slot has a product */
  fillPct: number | null;
  unitsToFill: number;
  reasons: ServiceReason[];
};
export type PaginatedMachineSummaryList = {
  results: MachineSummary[];
  next: string | null;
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
  hasVisits: boolean;
  archived: boolean;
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
export type MachineSlotInputRequest = {
  code: string;
  /** On a slot with visits, another product plans a swap and the current one cancels it. Omit it to keep the product and the planned swap. */
  productId?: string | null;
  capacity: number;
  par?: number;
  /** Applies only to a new slot */
  level?: number;
  /** Applies only to a new slot */
  levelAt?: string;
  /** Without it, the code selects a stored slot or creates a new one */
  id?: string;
};
export type MachineInputRequest = {
  name: string;
  locationText?: string;
  accessNotes?: string;
  lat?: number | null;
  lng?: number | null;
  warehouseId: string;
  serviceIntervalDays: number;
  archived?: boolean;
  /** All active slots. Stored slots that are missing from it are archived. */
  slots?: MachineSlotInputRequest[];
};
export type PatchedMachineInputRequest = {
  name?: string;
  locationText?: string;
  accessNotes?: string;
  lat?: number | null;
  lng?: number | null;
  warehouseId?: string;
  serviceIntervalDays?: number;
  archived?: boolean;
  /** All active slots. Stored slots that are missing from it are archived. */
  slots?: MachineSlotInputRequest[];
};
export type MachinePrice = {
  productId: string;
  productName: string;
  productPrice: string;
  /** Null where productPrice applies */
  price: string | null;
};
export type MachinePrices = {
  prices: MachinePrice[];
};
export type MachinePriceInputRequest = {
  productId: string;
  /** Null returns to the product's price */
  price: string | null;
};
export type MachinePricesInputRequest = {
  /** A product that is not listed keeps its price */
  prices: MachinePriceInputRequest[];
};
export type MachineCounts = {
  machineCount: number;
  needsServiceCount: number;
};
export type NotifyPrefsRequest = {
  overdue?: boolean;
  emptySlot?: boolean;
  routeSkipped?: boolean;
  visitCompleted?: boolean;
};
export type PatchedProfileInputRequest = {
  displayName?: string;
  notifyPrefs?: NotifyPrefsRequest;
  /** Stored for the calling device only */
  pushToken?: string | null;
};
export type TeamMember = {
  uid: string;
  orgId: string;
  email: string;
  displayName: string;
  role: Role;
  notifyPrefs: NotifyPrefs;
  active: boolean;
  routeCount: number;
  hasUnfinishedRoute: boolean;
};
export type PaginatedTeamMemberList = {
  results: TeamMember[];
  next: string | null;
};
export type PatchedMemberInputRequest = {
  displayName?: string;
  role?: Role;
  active?: boolean;
};
export type OrganizationInputRequest = {
  name: string;
  timeZone: string;
  restockThresholdPct?: number;
  /** An ISO 4217 code */
  currency: string;
  displayName: string;
};
export type Organization = {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  restockThresholdPct: number;
  createdAt: string;
};
export type PatchedOrganizationSettingsInputRequest = {
  name?: string;
  timeZone?: string;
  restockThresholdPct?: number;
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
export type PaginatedProductList = {
  results: Product[];
  next: string | null;
};
export type ProductInputRequest = {
  name: string;
  barcode?: string | null;
  price: string;
  cost?: string | null;
  caseSize?: number | null;
  archived?: boolean;
};
export type PatchedProductInputRequest = {
  name?: string;
  barcode?: string | null;
  price?: string;
  cost?: string | null;
  caseSize?: number | null;
  archived?: boolean;
};
export type PriceOverride = {
  machineId: string;
  machineName: string;
  price: string;
};
export type PaginatedPriceOverrideList = {
  results: PriceOverride[];
  next: string | null;
};
export type RouteProgress = {
  status: KitStatus;
  date: string;
  completedStopCount: number;
  skippedStopCount: number;
  pendingStopCount: number;
};
export type RouteSummary = {
  id: string;
  orgId: string;
  name: string;
  driverUid: string | null;
  weekdays: number[];
  machineIds: string[];
  archived: boolean;
  driverName: string | null;
  /** Excludes archived machines */
  machineCount: number;
  progress: RouteProgress | null;
};
export type PaginatedRouteSummaryList = {
  results: RouteSummary[];
  next: string | null;
};
export type RouteMachine = {
  id: string;
  name: string;
  locationText: string;
  archived: boolean;
};
export type RouteDetail = {
  id: string;
  orgId: string;
  name: string;
  driverUid: string | null;
  weekdays: number[];
  machineIds: string[];
  archived: boolean;
  driverName: string | null;
  machines: RouteMachine[];
};
export type RouteInputRequest = {
  name: string;
  driverUid?: string | null;
  /** 1 is Monday */
  weekdays: number[];
  machineIds?: string[];
  archived?: boolean;
};
export type PatchedRouteInputRequest = {
  name?: string;
  driverUid?: string | null;
  /** 1 is Monday */
  weekdays?: number[];
  machineIds?: string[];
  archived?: boolean;
};
export type SalesTotals = {
  revenue: string;
  unitsSold: number;
};
export type DailySales = {
  revenue: string;
  unitsSold: number;
  date: string;
};
export type ProductSales = {
  revenue: string;
  unitsSold: number;
  productId: string;
  name: string;
  wasteUnits: number;
};
export type MachineSales = {
  revenue: string;
  unitsSold: number;
  machineId: string;
  name: string;
  cashCollected: string | null;
};
export type SalesSummary = {
  revenue: string;
  unitsSold: number;
  /** As many days, ending the day before from */
  previousPeriod: SalesTotals;
  /** Whether the organization has completed a visit, regardless of the filters */
  hasVisits: boolean;
  /** Null if no sale has a cost */
  grossProfit: string | null;
  grossMarginPct: number | null;
  /** The revenue that grossProfit leaves out */
  uncostedRevenue: string;
  /** Units removed as expired or damaged */
  wasteUnits: number;
  wasteCost: string;
  /** Null if no visit recorded cash, and with productId */
  cashCollected: string | null;
  dailyTotals: DailySales[];
  products: ProductSales[];
  machines: MachineSales[];
};
export type PaginatedMachineSalesList = {
  results: MachineSales[];
  next: string | null;
};
export type PaginatedProductSalesList = {
  results: ProductSales[];
  next: string | null;
};
export type PaginatedSlotList = {
  results: Slot[];
  next: string | null;
};
export type SlotInputRequest = {
  code: string;
  /** On a slot with visits, another product plans a swap and the current one cancels it. Omit it to keep the product and the planned swap. */
  productId?: string | null;
  capacity: number;
  par?: number;
  /** Applies only to a new slot */
  level?: number;
  /** Applies only to a new slot */
  levelAt?: string;
  machineId: string;
};
export type PatchedSlotUpdateRequest = {
  code?: string;
  /** On a slot with visits, another product plans a swap and the current one cancels it. Omit it to keep the product and the planned swap. */
  productId?: string | null;
  capacity?: number;
  par?: number;
  archived?: boolean;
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
export type WarehouseSummary = {
  id: string;
  orgId: string;
  name: string;
  archived: boolean;
  machineCount: number;
};
export type PaginatedWarehouseSummaryList = {
  results: WarehouseSummary[];
  next: string | null;
};
export type WarehouseInputRequest = {
  name: string;
  archived?: boolean;
};
export type PatchedWarehouseInputRequest = {
  name?: string;
  archived?: boolean;
};
export const {
  useSendSignInLinkMutation,
  useRevokeSessionMutation,
  useVerifySignInLinkMutation,
  useGetHealthQuery,
  useListInvitesQuery,
  useCreateInviteMutation,
  useDeleteInviteMutation,
  useRedeemInviteMutation,
  usePutKitMutation,
  useListMachinesQuery,
  useCreateMachineMutation,
  useGetMachineQuery,
  useUpdateMachineMutation,
  useGetMachinePricesQuery,
  useSetMachinePricesMutation,
  useGetMachineCountsQuery,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useListMembersQuery,
  useGetMemberQuery,
  useUpdateMemberMutation,
  useCreateOrganizationMutation,
  useUpdateOrganizationMutation,
  useDeleteOrganizationMutation,
  useListProductsQuery,
  useCreateProductMutation,
  useGetProductQuery,
  useUpdateProductMutation,
  useListPriceOverridesQuery,
  useListRoutesQuery,
  useCreateRouteMutation,
  useGetRouteQuery,
  useUpdateRouteMutation,
  useGetSalesQuery,
  useExportSalesQuery,
  useListMachineSalesQuery,
  useListProductSalesQuery,
  useListSlotsQuery,
  useCreateSlotMutation,
  useGetSlotQuery,
  useUpdateSlotMutation,
  useGetChangesQuery,
  useListWarehousesQuery,
  useCreateWarehouseMutation,
  useGetWarehouseQuery,
  useUpdateWarehouseMutation,
} = injectedRtkApi;
