import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectToken} from '../session/sessionSelectors';
import {selectIsOffline} from '../uploads/uploadSelectors';
import {openLiveSocket} from './liveSocket';
import {requestPushToken} from './pushThunks';

/** Registers for banners, and holds the live socket while the server is reachable. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isOffline = useAppSelector(selectIsOffline);

  useEffect(() => {
    dispatch(requestPushToken());
  }, [dispatch]);

  useEffect(() => {
    if (token === null || isOffline) {
      return;
    }
    let closeSocket = dispatch(openLiveSocket(token));
    // A suspended app's socket can be dead without having reported a close.
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        closeSocket();
        closeSocket = dispatch(openLiveSocket(token));
      }
    });
    return () => {
      subscription.remove();
      closeSocket();
    };
  }, [dispatch, isOffline, token]);
}
