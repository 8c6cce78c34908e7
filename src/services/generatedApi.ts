import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "auth",
  "health",
  "imports",
  "invites",
  "kits",
  "machines",
  "me",
  "members",
  "notifications",
  "orgs",
  "photos",
  "products",
  "routes",
  "sales",
  "slots",
  "sync",
  "visits",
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
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({ url: `/imports/${queryArg.id}` }),
        providesTags: ["imports"],
      }),
      applyImport: build.mutation<ApplyImportApiResponse, ApplyImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${queryArg.id}/apply`,
          method: "POST",
          body: queryArg.applyImportInputRequest,
        }),
        invalidatesTags: ["imports"],
      }),
      previewImport: build.mutation<
        PreviewImportApiResponse,
        PreviewImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/${queryArg.id}/preview`,
          method: "POST",
          body: queryArg.importOptionsInputRequest,
        }),
        invalidatesTags: ["imports"],
      }),
      getImportTemplate: build.query<
        GetImportTemplateApiResponse,
        GetImportTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/template`,
          params: {
            kind: queryArg.kind,
          },
        }),
        providesTags: ["imports"],
      }),
      uploadImport: build.mutation<UploadImportApiResponse, UploadImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports/upload`,
            method: "POST",
            body: queryArg.importInputRequest,
          }),
          invalidatesTags: ["imports"],
        },
      ),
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
          body: queryArg.patchedMachineUpdateRequest,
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
            excludeSelf: queryArg.excludeSelf,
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
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            page: queryArg.page,
            read: queryArg.read,
            type: queryArg["type"],
          },
        }),
        providesTags: ["notifications"],
      }),
      markNotifications: build.mutation<
        MarkNotificationsApiResponse,
        MarkNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          method: "PATCH",
          body: queryArg.patchedNotificationInputRequest,
        }),
        invalidatesTags: ["notifications"],
      }),
      listPushMessages: build.query<
        ListPushMessagesApiResponse,
        ListPushMessagesApiArg
      >({
        query: () => ({ url: `/notifications/push-messages` }),
        providesTags: ["notifications"],
      }),
      getUnreadCount: build.query<
        GetUnreadCountApiResponse,
        GetUnreadCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notifications"],
      }),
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
      listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
        query: (queryArg) => ({
          url: `/photos`,
          params: {
            machineId: queryArg.machineId,
            page: queryArg.page,
          },
        }),
        providesTags: ["photos"],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({ url: `/photos/${queryArg.id}` }),
        providesTags: ["photos"],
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
          body: queryArg.patchedProductUpdateRequest,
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
          body: queryArg.patchedRouteUpdateRequest,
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
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          params: {
            machineId: queryArg.machineId,
            page: queryArg.page,
          },
        }),
        providesTags: ["visits"],
      }),
      getVisit: build.query<GetVisitApiResponse, GetVisitApiArg>({
        query: (queryArg) => ({ url: `/visits/${queryArg.id}` }),
        providesTags: ["visits"],
      }),
      putVisit: build.mutation<PutVisitApiResponse, PutVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${queryArg.id}`,
          method: "PUT",
          body: queryArg.visitInputRequest,
        }),
        invalidatesTags: ["visits"],
      }),
      correctVisitCash: build.mutation<
        CorrectVisitCashApiResponse,
        CorrectVisitCashApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${queryArg.id}/cash-correction`,
          method: "POST",
          body: queryArg.cashCorrectionInputRequest,
        }),
        invalidatesTags: ["visits"],
      }),
      correctVisitLine: build.mutation<
        CorrectVisitLineApiResponse,
        CorrectVisitLineApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${queryArg.id}/corrections`,
          method: "POST",
          body: queryArg.lineCorrectionInputRequest,
        }),
        invalidatesTags: ["visits"],
      }),
      uploadVisitPhoto: build.mutation<
        UploadVisitPhotoApiResponse,
        UploadVisitPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${queryArg.id}/photos`,
          method: "POST",
          body: queryArg.photoInputRequest,
        }),
        invalidatesTags: ["visits"],
      }),
      previewPriceCorrection: build.query<
        PreviewPriceCorrectionApiResponse,
        PreviewPriceCorrectionApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${queryArg.id}/price-correction`,
          params: {
            price: queryArg.price,
            slotId: queryArg.slotId,
          },
        }),
        providesTags: ["visits"],
      }),
      correctPrice: build.mutation<CorrectPriceApiResponse, CorrectPriceApiArg>(
        {
          query: (queryArg) => ({
            url: `/visits/${queryArg.id}/price-correction`,
            method: "POST",
            body: queryArg.priceCorrectionInputRequest,
          }),
          invalidatesTags: ["visits"],
        },
      ),
      voidVisit: build.mutation<VoidVisitApiResponse, VoidVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${queryArg.id}/void`,
          method: "POST",
        }),
        invalidatesTags: ["visits"],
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
          body: queryArg.patchedWarehouseUpdateRequest,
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
export type GetImportApiResponse = /** status 200  */ ImportJob;
export type GetImportApiArg = {
  id: string;
};
export type ApplyImportApiResponse = /** status 200  */ ImportJob;
export type ApplyImportApiArg = {
  id: string;
  applyImportInputRequest: ApplyImportInputRequest;
};
export type PreviewImportApiResponse = /** status 200  */ ImportJob;
export type PreviewImportApiArg = {
  id: string;
  importOptionsInputRequest: ImportOptionsInputRequest;
};
export type GetImportTemplateApiResponse = /** status 200  */ string;
export type GetImportTemplateApiArg = {
  kind: "products" | "machines";
};
export type UploadImportApiResponse = /** status 201  */ ImportJob;
export type UploadImportApiArg = {
  importInputRequest: ImportInputRequest;
};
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
  patchedMachineUpdateRequest: PatchedMachineUpdateRequest;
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
  excludeSelf?: boolean;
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
export type ListNotificationsApiResponse =
  /** status 200  */ PaginatedNotificationList;
export type ListNotificationsApiArg = {
  page?: number;
  read?: boolean;
  type?: "overdue" | "emptySlot" | "routeSkipped" | "visitCompleted";
};
export type MarkNotificationsApiResponse = /** status 200  */ UnreadCount;
export type MarkNotificationsApiArg = {
  patchedNotificationInputRequest: PatchedNotificationInputRequest;
};
export type ListPushMessagesApiResponse = /** status 200  */ PushMessages;
export type ListPushMessagesApiArg = void;
export type GetUnreadCountApiResponse = /** status 200  */ UnreadCount;
export type GetUnreadCountApiArg = void;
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
export type ListPhotosApiResponse = /** status 200  */ PaginatedVisitPhotoList;
export type ListPhotosApiArg = {
  machineId: string;
  page?: number;
};
export type GetPhotoApiResponse = /** status 200  */ Blob;
export type GetPhotoApiArg = {
  id: string;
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
  patchedProductUpdateRequest: PatchedProductUpdateRequest;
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
  patchedRouteUpdateRequest: PatchedRouteUpdateRequest;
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
export type ListVisitsApiResponse =
  /** status 200  */ PaginatedVisitSummaryList;
export type ListVisitsApiArg = {
  machineId?: string;
  page?: number;
};
export type GetVisitApiResponse = /** status 200  */ Visit;
export type GetVisitApiArg = {
  id: string;
};
export type PutVisitApiResponse =
  /** status 200  */ Visit | /** status 201  */ Visit;
export type PutVisitApiArg = {
  id: string;
  visitInputRequest: VisitInputRequest;
};
export type CorrectVisitCashApiResponse = /** status 200  */ Visit;
export type CorrectVisitCashApiArg = {
  id: string;
  cashCorrectionInputRequest: CashCorrectionInputRequest;
};
export type CorrectVisitLineApiResponse = /** status 200  */ Visit;
export type CorrectVisitLineApiArg = {
  id: string;
  lineCorrectionInputRequest: LineCorrectionInputRequest;
};
export type UploadVisitPhotoApiResponse =
  /** status 200  */ VisitPhoto | /** status 201  */ VisitPhoto;
export type UploadVisitPhotoApiArg = {
  id: string;
  photoInputRequest: PhotoInputRequest;
};
export type PreviewPriceCorrectionApiResponse =
  /** status 200  */ PriceCorrectionPreview;
export type PreviewPriceCorrectionApiArg = {
  id: string;
  price?: string;
  /** A line that was sold at the mistyped price */
  slotId: string;
};
export type CorrectPriceApiResponse = /** status 200  */ Visit;
export type CorrectPriceApiArg = {
  id: string;
  priceCorrectionInputRequest: PriceCorrectionInputRequest;
};
export type VoidVisitApiResponse = /** status 200  */ Visit;
export type VoidVisitApiArg = {
  id: string;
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
  patchedWarehouseUpdateRequest: PatchedWarehouseUpdateRequest;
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
export type ImportKind = "products" | "machines";
export type ImportStatus =
  "reading" | "previewing" | "ready" | "applying" | "applied" | "failed";
export type ImportColumn = {
  title: string;
  example: string;
};
export type ImportField =
  | "product"
  | "price"
  | "cost"
  | "barcode"
  | "caseSize"
  | "machine"
  | "location"
  | "accessNotes"
  | "warehouse"
  | "serviceInterval"
  | "coordinates"
  | "latitude"
  | "longitude"
  | "slot"
  | "capacity"
  | "par"
  | "level";
export type ColumnAssignment = {
  field: ImportField;
  /** The cells of several columns are joined with a space */
  columnIndexes: number[];
};
export type DecimalSeparator = "." | ",";
export type ImportRowCounts = {
  added: number;
  changed: number;
  unchanged: number;
  refused: number;
};
export type ImportTotals = {
  addedProductCount: number;
  addedWarehouseCount: number;
  addedMachineCount: number;
  addedSlotCount: number;
  /** Visited slots that keep their product although their row names another */
  keptProductCount: number;
};
export type RowOutcome = "added" | "changed" | "unchanged" | "refused";
export type ImportChange = {
  field: ImportField;
  oldValue: string;
  newValue: string;
};
export type RowErrorCode =
  | "missing_value"
  | "too_long"
  | "invalid_number"
  | "ambiguous_number"
  | "out_of_range"
  | "exceeds_capacity"
  | "invalid_barcode"
  | "scientific_notation"
  | "formula_error"
  | "extra_cells"
  | "totals_row"
  | "conflicting_rows"
  | "duplicate_barcode"
  | "ambiguous_name"
  | "archived_record"
  | "unknown_product"
  | "duplicate_slot"
  | "too_many_slots";
export type RefusalCause = {
  code: RowErrorCode;
  field: ImportField | null;
  /** The text of the field's cell */
  value: string;
};
export type ImportRow = {
  number: number;
  outcome: RowOutcome;
  name: string;
  changes: ImportChange[];
  cause: RefusalCause | null;
};
export type ImportReport = {
  rowCounts: ImportRowCounts;
  totals: ImportTotals;
  /** At most 500 of each outcome, and no unchanged row */
  rows: ImportRow[];
};
export type ImportErrorCode =
  | "unreadable_file"
  | "unbalanced_quote"
  | "no_rows"
  | "file_too_large"
  | "too_many_rows"
  | "too_many_records"
  | "preview_outdated"
  | "server_error";
export type ImportJob = {
  id: string;
  kind: ImportKind;
  status: ImportStatus;
  /** Of the current status */
  progressPct: number;
  fileName: string;
  sheetName: string;
  rowCount: number;
  columns: ImportColumn[];
  assignments: ColumnAssignment[];
  decimalSeparator: DecimalSeparator | null;
  defaultPrice: string | null;
  defaultCapacity: number | null;
  defaultWarehouseName: string;
  report: ImportReport | null;
  errorCode: ImportErrorCode | null;
  errorRowNumber: number | null;
};
export type ApplyImportInputRequest = {
  /** Without it, a file with a refused row is not applied */
  skipRefusedRows?: boolean;
};
export type ColumnAssignmentRequest = {
  field: ImportField;
  /** The cells of several columns are joined with a space */
  columnIndexes: number[];
};
export type ImportOptionsInputRequest = {
  assignments?: ColumnAssignmentRequest[];
  /** Decides only amounts with two readings, such as 1,250 */
  decimalSeparator?: DecimalSeparator | null;
  defaultPrice?: string | null;
  defaultCapacity?: number | null;
  defaultWarehouseName?: string;
};
export type ImportInputRequest = {
  kind: ImportKind;
  /** CSV or XLSX */
  file: Blob;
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
  addedMachineIds: string[];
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
  addedMachineIds?: string[];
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
  /** A repeat with the same id updates the record that it created */
  id?: string;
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
export type PatchedMachineUpdateRequest = {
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
export type NotificationType =
  "overdue" | "emptySlot" | "routeSkipped" | "visitCompleted";
export type Notification = {
  id: string;
  orgId: string;
  recipientUid: string;
  type: NotificationType;
  machineId: string;
  machineName: string;
  visitId: string | null;
  text: string;
  /** A service visit's current revenue */
  revenue: string | null;
  read: boolean;
  createdAt: string;
};
export type PaginatedNotificationList = {
  results: Notification[];
  next: string | null;
};
export type UnreadCount = {
  unreadCount: number;
  /** Omits a type whose count is 0 */
  unreadCountByType: {
    [key: string]: number;
  };
};
export type PatchedNotificationInputRequest = {
  /** Omit to mark every notification */
  ids?: string[];
  /** Mark only this type */
  type?: NotificationType;
  read?: boolean;
};
export type PushMessage = {
  id: string;
  title: string;
  body: string;
  machineId: string | null;
  visitId: string | null;
};
export type PushMessages = {
  messages: PushMessage[];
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
export type VisitPhoto = {
  id: string;
  visitId: string;
  /** A path that needs the bearer token */
  url: string;
  createdAt: string;
};
export type PaginatedVisitPhotoList = {
  results: VisitPhoto[];
  next: string | null;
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
  /** A repeat with the same id updates the record that it created */
  id?: string;
};
export type PatchedProductUpdateRequest = {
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
  /** Its driver has a locked kit */
  isInProgress: boolean;
};
export type RouteInputRequest = {
  name: string;
  driverUid?: string | null;
  /** 1 is Monday */
  weekdays: number[];
  machineIds?: string[];
  archived?: boolean;
  /** A repeat with the same id updates the record that it created */
  id?: string;
};
export type PatchedRouteUpdateRequest = {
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
  /** A price correction has not reached all sales yet, regardless of the filters */
  isRepricing: boolean;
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
export type VisitKind = "service" | "leveling" | "skipped";
export type VisitSummary = {
  id: string;
  orgId: string;
  machineId: string;
  machineName: string;
  driverUid: string | null;
  /** Null for a deleted account */
  driverName: string | null;
  kind: VisitKind;
  skipReason: string | null;
  note: string;
  startedAt: string;
  completedAt: string;
  localDate: string;
  isVoided: boolean;
  unitsSold: number;
  unitsFilled: number;
  wasteUnits: number;
  revenue: string;
  cashCollected: string | null;
  photos: VisitPhoto[];
};
export type PaginatedVisitSummaryList = {
  results: VisitSummary[];
  next: string | null;
};
export type RemovalReason = "expired" | "damaged";
export type VisitLine = {
  slotId: string;
  slotCode: string;
  productId: string;
  productName: string;
  isSwap: boolean;
  swappedFromProductId: string | null;
  swappedFromProductName: string | null;
  capacity: number;
  expected: number;
  counted: number;
  filled: number;
  removed: number;
  removalReason: RemovalReason | null;
  newLevel: number;
  countAboveExpected: boolean;
  unitsSold: number;
  /** On a swap, the old product's price */
  unitPrice: string;
  revenue: string;
};
export type CorrectionKind = "line" | "void" | "price" | "cash";
export type Correction = {
  id: string;
  kind: CorrectionKind;
  correctedByName: string | null;
  createdAt: string;
  slotId: string | null;
  slotCode: string | null;
  originalCounted: number | null;
  originalFilled: number | null;
  originalRemoved: number | null;
  counted: number | null;
  filled: number | null;
  removed: number | null;
  productName: string | null;
  originalPrice: string | null;
  price: string | null;
  originalCashCollected: string | null;
  cashCollected: string | null;
  /** Sales at the original price are still being repriced */
  isPending: boolean;
};
export type Visit = {
  id: string;
  orgId: string;
  machineId: string;
  machineName: string;
  driverUid: string | null;
  /** Null for a deleted account */
  driverName: string | null;
  kind: VisitKind;
  skipReason: string | null;
  note: string;
  startedAt: string;
  completedAt: string;
  localDate: string;
  isVoided: boolean;
  unitsSold: number;
  unitsFilled: number;
  wasteUnits: number;
  revenue: string;
  cashCollected: string | null;
  photos: VisitPhoto[];
  lines: VisitLine[];
  corrections: Correction[];
};
export type VisitLineInputRequest = {
  slotId: string;
  /** On a swap, the new product */
  productId: string;
  expected: number;
  counted: number;
  filled: number;
  removed: number;
  removalReason?: RemovalReason | null;
  swappedFromProductId?: string | null;
  /** Implied by swappedFromProductId; set it when loading a slot that has no product */
  isSwap?: boolean;
};
export type VisitInputRequest = {
  machineId: string;
  kind: VisitKind;
  startedAt: string;
  completedAt: string;
  skipReason?: string | null;
  note?: string;
  cashCollected?: string | null;
  lines: VisitLineInputRequest[];
};
export type CashCorrectionInputRequest = {
  /** Null if no cash was collected */
  cashCollected: string | null;
};
export type LineCorrectionInputRequest = {
  slotId: string;
  counted?: number;
  /** Defaults to what keeps the fill-to level */
  filled?: number;
  /** Defaults to counted if a swap removed all of the old stock */
  removed?: number;
};
export type PhotoInputRequest = {
  id: string;
  file: Blob;
};
export type PriceCorrectionPreview = {
  productName: string;
  originalPrice: string;
  /** The price is this machine's own */
  isMachinePrice: boolean;
  /** Future sales get the corrected price */
  isCurrentPrice: boolean;
  firstDate: string;
  lastDate: string;
  machineCount: number;
  visitCount: number;
  unitsSold: number;
  originalRevenue: string;
  correctedRevenue: string;
};
export type PriceCorrectionInputRequest = {
  /** A line that was sold at the mistyped price */
  slotId: string;
  price: string;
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
  /** A repeat with the same id updates the record that it created */
  id?: string;
};
export type PatchedWarehouseUpdateRequest = {
  name?: string;
  archived?: boolean;
};
export const {
  useSendSignInLinkMutation,
  useRevokeSessionMutation,
  useVerifySignInLinkMutation,
  useGetHealthQuery,
  useGetImportQuery,
  useApplyImportMutation,
  usePreviewImportMutation,
  useGetImportTemplateQuery,
  useUploadImportMutation,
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
  useListNotificationsQuery,
  useMarkNotificationsMutation,
  useListPushMessagesQuery,
  useGetUnreadCountQuery,
  useCreateOrganizationMutation,
  useUpdateOrganizationMutation,
  useDeleteOrganizationMutation,
  useListPhotosQuery,
  useGetPhotoQuery,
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
  useListVisitsQuery,
  useGetVisitQuery,
  usePutVisitMutation,
  useCorrectVisitCashMutation,
  useCorrectVisitLineMutation,
  useUploadVisitPhotoMutation,
  usePreviewPriceCorrectionQuery,
  useCorrectPriceMutation,
  useVoidVisitMutation,
  useListWarehousesQuery,
  useCreateWarehouseMutation,
  useGetWarehouseQuery,
  useUpdateWarehouseMutation,
} = injectedRtkApi;
