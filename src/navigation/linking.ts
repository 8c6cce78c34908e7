import {getStateFromPath} from '@react-navigation/native';

import type {Unsubscribe} from '../device/DeviceServices';
import {launchUrlHandled, linkOpened} from '../features/accounts/signInLinkSlice';
import {selectToken} from '../features/session/sessionSelectors';
import type {AppThunk} from '../store';

// The system hands over web links only for the server's domain, so the host needs no check.
const URL_PREFIX = /^(fillrun:\/|https?:\/\/[^/]+)\//;
const LINK_CONFIG = {screens: {SignInLink: 'auth/open'}};

export function parseLinkToken(url: string): string | null {
  const params = getStateFromPath(url.replace(URL_PREFIX, ''), LINK_CONFIG)?.routes[0]?.params;
  return params && 'token' in params && typeof params.token === 'string' ? params.token : null;
}

/**
 * Keeps an opened sign-in link in the store. NavigationContainer's `linking` cannot, because
 * signing in replaces the container, which would then open the launch link a second time.
 */
export function watchSignInLinks(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {device: {deepLinks}}) => {
    function openUrl(url: string): void {
      const token = parseLinkToken(url);
      if (token) {
        dispatch(linkOpened(token));
      }
    }

    deepLinks.getInitialUrl().then(url => {
      if (url === null || url === getState().signInLink.handledLaunchUrl) {
        return;
      }
      dispatch(launchUrlHandled(url));
      // Android repeats a link that has long been used when it restores the app from Recents.
      if (selectToken(getState()) === null) {
        openUrl(url);
      }
    });
    return deepLinks.onUrl(openUrl);
  };
}
