import {HttpStatusCode} from 'axios';

import {getErrorStatus} from '../../services/apiError';
import {getAuthorizationHeaders} from '../../services/authorizedRequest';
import {sendRequest} from '../../services/httpClient';
import type {AppThunk} from '../../store';

function sendLogout(token: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {device, httpClient}) => {
    const headers = getAuthorizationHeaders(token);
    const {error} = await sendRequest(httpClient, {method: 'POST', url: '/auth/logout', headers});
    if (!error || getErrorStatus(error) === HttpStatusCode.Unauthorized) {
      await device.signedOutTokenStorage.clearToken().catch(console.warn);
    }
  };
}

/** Ends a session on the server. The keychain keeps `token` for retries until that succeeds. */
export function revokeSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device}) => {
    await device.signedOutTokenStorage.writeToken(token).catch(console.warn);
    await dispatch(sendLogout(token));
  };
}

export function retrySessionRevocation(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {device}) => {
    const token = await device.signedOutTokenStorage.readToken().catch(console.warn);
    if (token) {
      await dispatch(sendLogout(token));
    }
  };
}
