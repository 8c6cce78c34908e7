import type {RemoteFile} from '../device/DeviceServices';
import type {AppThunk} from '../store';
import {getAuthorizationHeaders} from './authorizedRequest';

/** Describes a download that the device performs itself, such as a photo or an export. */
export function getRemoteFile(
  path: string,
  params?: Record<string, unknown>,
): AppThunk<RemoteFile> {
  return (_dispatch, getState, {httpClient}) => ({
    url: httpClient.getUri({url: path, params}),
    headers: getAuthorizationHeaders(getState().session.token),
  });
}
