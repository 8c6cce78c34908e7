import {useCallback, useEffect} from 'react';

import type {PushMessage} from '../../device/DeviceServices';
import {useDevice} from '../../hooks/useDevice';
import {useAppDispatch} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/rootStack';
import {api} from '../../services/generatedApi';

type NotificationTarget = Pick<PushMessage, 'id' | 'machineId' | 'visitId'>;

/** Returns a function that marks a notification as read and opens its visit, or else its machine. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return useCallback(
    ({id, machineId, visitId}) => {
      // The morning summary stands for several notifications.
      if (machineId === null) {
        navigation.navigate('Notifications');
        return;
      }
      const patchedNotificationInputRequest = {ids: [id], read: true};
      dispatch(
        api.endpoints.markNotifications.initiate({patchedNotificationInputRequest}, {track: false}),
      );
      if (visitId === null) {
        navigation.navigate('MachineDetail', {machineId});
      } else {
        navigation.navigate('VisitDetail', {visitId});
      }
    },
    [dispatch, navigation],
  );
}

/** Opens the target of each banner that the user taps, including one that launched the app. */
export function useOpenTappedBanners(): void {
  const {pushGateway} = useDevice();
  const openNotification = useOpenNotification();
  useEffect(() => pushGateway.onMessage(openNotification), [openNotification, pushGateway]);
}
