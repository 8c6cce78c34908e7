import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import {HttpStatusCode} from 'axios';

import {sessionEnded, type SessionState} from '../features/session/sessionSlice';
import type {StoreDependencies} from '../store';
import type {ApiError} from './apiError';
import {sendRequest} from './httpClient';

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? {Authorization: `Bearer ${token}`} : {};
}

const sendAuthorizedRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  {body, ...request},
  {dispatch, extra, getState, signal},
) => {
  const getToken = (): string | null => (getState() as {session: SessionState}).session.token;
  const token = getToken();
  const result = await sendRequest((extra as StoreDependencies).httpClient, {
    ...request,
    data: body,
    headers: getAuthorizationHeaders(token),
    signal,
  });

  // A late 401 of an earlier session must not end the current one.
  const isUnauthorized =
    result.error?.kind === 'refused' && result.error.status === HttpStatusCode.Unauthorized;
  if (isUnauthorized && token !== null && token === getToken()) {
    dispatch(sessionEnded());
  }
  return result;
};

/** generatedApi.ts injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendAuthorizedRequest,
  endpoints: () => ({}),
});
