import {getDaysSince, getLocalDate, type LocalDate} from '../../domain/dates';
import type {Notification} from '../../services/generatedApi';
import {formatLocalDate} from '../../utils/formatDates';

export type NotificationRow =
  {key: string; heading: string} | {key: string; notification: Notification};

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

/** Puts a heading before each local day's notifications. */
export function buildNotificationRows(
  notifications: Notification[],
  timeZone: string,
  today: LocalDate,
): NotificationRow[] {
  // Indexed by key, because a new notification shifts the last row of a page onto the next one.
  const rowsByKey = new Map<string, NotificationRow>();
  for (const notification of notifications) {
    const date = getLocalDate(notification.createdAt, timeZone);
    if (!rowsByKey.has(date)) {
      const heading =
        RECENT_DAY_NAMES[getDaysSince(date, today)] ?? formatLocalDate(date, 'longDay');
      rowsByKey.set(date, {key: date, heading});
    }
    rowsByKey.set(notification.id, {key: notification.id, notification});
  }
  return [...rowsByKey.values()];
}
