import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';

import type {AppDispatch} from '../store';
import type {ApiError} from './apiError';
import {sendAuthorizedRequest} from './authorizedRequest';

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

// RTK Query types `dispatch` without this store's state and dependencies, hence the cast.
const sendQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (
  {body, ...request},
  {dispatch, signal},
) => (dispatch as AppDispatch)(sendAuthorizedRequest({...request, data: body, signal}));

/** generatedApi.ts injects the endpoints. */
export const baseApi = createApi({baseQuery: sendQuery, endpoints: () => ({})});
