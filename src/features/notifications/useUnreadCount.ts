import {type NotificationType, useGetUnreadCountQuery} from '../../services/generatedApi';

/** Counts every type unless `type` is given. */
export function useUnreadCount(type?: NotificationType): number {
  const {unreadCount = 0} = useGetUnreadCountQuery(undefined, {
    selectFromResult: ({data}) => ({
      unreadCount: type ? data?.unreadCountByType[type] : data?.unreadCount,
    }),
  });
  return unreadCount;
}
