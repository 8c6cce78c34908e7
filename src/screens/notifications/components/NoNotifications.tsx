import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {useMembership} from '../../../hooks/useMembership';

export function NoNotifications({isUnreadOnly}: {isUnreadOnly: boolean}): ReactElement {
  const {isManager} = useMembership();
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
