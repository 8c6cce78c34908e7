import {useEffect} from 'react';

import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {sendAuthorizedRequest} from '../../services/authorizedRequest';
import {selectIsOffline} from '../uploads/uploadSelectors';
import {selectPushToken} from './pushSlice';
import {requestPushToken} from './pushThunks';

/** Asks for the notification permission, and tells the server the answer whenever it is online. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const pushToken = useAppSelector(selectPushToken);
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    dispatch(requestPushToken());
  }, [dispatch]);

  useEffect(() => {
    if (pushToken !== undefined && !isOffline) {
      // Not a mutation, which would add a pull to every launch.
      dispatch(sendAuthorizedRequest({method: 'PATCH', url: '/me', data: {pushToken}}));
    }
  }, [dispatch, isOffline, pushToken]);
}
