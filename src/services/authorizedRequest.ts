import {type AxiosRequestConfig, HttpStatusCode} from 'axios';

import {selectToken} from '../features/session/sessionSelectors';
import {sessionEnded} from '../features/session/sessionSlice';
import type {AppThunk} from '../store';
import {getErrorStatus} from './apiError';
import {type ApiResult, sendRequest} from './httpClient';

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? {Authorization: `Bearer ${token}`} : {};
}

/** Sends a request with the current session's token. A 401 ends that session. */
export function sendAuthorizedRequest(config: AxiosRequestConfig): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState, {httpClient}) => {
    const token = selectToken(getState());
    const result = await sendRequest(httpClient, {
      ...config,
      headers: getAuthorizationHeaders(token),
    });
    // A late 401 of an earlier session must not end the current one.
    const isCurrentSession = token !== null && token === selectToken(getState());
    if (isCurrentSession && getErrorStatus(result.error) === HttpStatusCode.Unauthorized) {
      dispatch(sessionEnded({isExpired: true}));
    }
    return result;
  };
}
