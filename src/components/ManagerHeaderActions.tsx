import type {ReactElement} from 'react';

import {useMembership} from '../hooks/useMembership';
import {useAppNavigation} from '../navigation/rootStack';
import {IconButton} from './IconButton';

/** Notifications and Settings in the header of a manager's tabs. Drivers have them as tabs. */
export function ManagerHeaderActions(): ReactElement | null {
  const navigation = useAppNavigation();
  if (!useMembership().isManager) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="notifications-outline"
        label="Notifications"
        variant="header"
        onPress={() => navigation.navigate('Notifications')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        variant="header"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
