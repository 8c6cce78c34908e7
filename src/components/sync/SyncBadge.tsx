import type {ReactElement} from 'react';

import type {SyncState} from '../../features/localEntries/entryTypes';
import {Badge, type BadgeProps} from '../Badge';

const BADGE_BY_SYNC_STATE: Record<SyncState, BadgeProps> = {
  local: {label: 'Local', tone: 'neutral', icon: 'phone-portrait-outline'},
  synced: {label: 'Synced', tone: 'success', icon: 'cloud-done'},
  failed: {label: 'Failed', tone: 'danger', icon: 'alert-circle'},
};

export function SyncBadge({syncState}: {syncState: SyncState}): ReactElement {
  return <Badge {...BADGE_BY_SYNC_STATE[syncState]} />;
}
