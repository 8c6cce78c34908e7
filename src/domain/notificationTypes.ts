import type {NotificationType} from '../services/generatedApi';

export const NOTIFICATION_TYPE_LABELS: Record<NotificationType, string> = {
  overdue: 'Overdue machines',
  emptySlot: 'Empty slots',
  routeSkipped: 'Skipped stops',
  visitCompleted: 'Completed visits',
};

export const MORNING_ALERT_TYPES: NotificationType[] = ['overdue', 'emptySlot'];

export function listReceivedTypes(isManager: boolean): NotificationType[] {
  return isManager
    ? [...MORNING_ALERT_TYPES, 'routeSkipped', 'visitCompleted']
    : MORNING_ALERT_TYPES;
}
