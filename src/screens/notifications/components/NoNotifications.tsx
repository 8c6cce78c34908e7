import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {useMembership} from '../../../hooks/useMembership';

interface NoNotificationsProps {
  isUnreadOnly: boolean;
  hasTypeFilter: boolean;
}

export function NoNotifications({isUnreadOnly, hasTypeFilter}: NoNotificationsProps): ReactElement {
  const {isManager} = useMembership();
  if (hasTypeFilter) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title={isUnreadOnly ? 'Nothing unread of this type' : 'Nothing of this type'}
        message="Choose All types to see the rest."
      />
    );
  }
  if (isUnreadOnly) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="You’re all caught up"
        message="Earlier notifications are under All."
      />
    );
  }
  return (
    <EmptyState
      icon="notifications-outline"
      title="No notifications yet"
      message={
        isManager
          ? 'Overdue and empty machines appear here at 6:00 each morning. Your drivers’ visits and skipped stops appear as they happen.'
          : 'Overdue and empty machines on your routes appear here at 6:00 each morning.'
      }
    />
  );
}
