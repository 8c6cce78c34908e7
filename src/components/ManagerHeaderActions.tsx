import type {ReactElement} from 'react';

import {useUnreadCount} from '../features/notifications/useUnreadCount';
import {useMembership} from '../hooks/useMembership';
import {useAppNavigation} from '../navigation/rootStack';
import {IconButton} from './IconButton';

/** Notifications and Settings in the header of a manager's tabs. Drivers have them as tabs. */
export function ManagerHeaderActions(): ReactElement | null {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  if (!useMembership().isManager) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        badgeCount={unreadCount}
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
