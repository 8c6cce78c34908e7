import {type ReactElement, useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {Notice} from '../../../components/Notice';
import {requestPushToken} from '../../../features/notifications/pushThunks';
import {useDevice} from '../../../hooks/useDevice';
import {useAppDispatch} from '../../../hooks/useStore';

/** Leads to the system's settings, and checks the permission again when the user returns. */
export function PermissionNotice(): ReactElement {
  const dispatch = useAppDispatch();
  const {permissions} = useDevice();
  const [isInSystemSettings, setIsInSystemSettings] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active' && isInSystemSettings) {
        setIsInSystemSettings(false);
        dispatch(requestPushToken());
      }
    });
    return () => subscription.remove();
  }, [dispatch, isInSystemSettings]);

  function openSystemSettings(): void {
    setIsInSystemSettings(true);
    permissions.openSystemSettings();
  }

  return (
    <Notice
      tone="warning"
      message="This phone blocks Fillrun’s notifications."
      action={{label: 'Allow', onPress: openSystemSettings}}
    />
  );
}
