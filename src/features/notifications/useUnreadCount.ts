import {useGetUnreadCountQuery} from '../../services/generatedApi';

export function useUnreadCount(): number {
  const {unreadCount} = useGetUnreadCountQuery(undefined, {
    selectFromResult: ({data}) => ({unreadCount: data?.unreadCount ?? 0}),
  });
  return unreadCount;
}
