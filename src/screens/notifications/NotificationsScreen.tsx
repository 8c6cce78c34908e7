import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Chip} from '../../components/Chip';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Column, Row} from '../../components/Stack';
import {useUnreadCount} from '../../features/notifications/useUnreadCount';
import {useMembership} from '../../hooks/useMembership';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useToast} from '../../hooks/useToast';
import {useToday} from '../../hooks/useToday';
import {getErrorMessage} from '../../services/errorMessages';
import {
  api,
  type NotificationType,
  type PatchedNotificationInputRequest,
  useMarkNotificationsMutation,
} from '../../services/generatedApi';
import {spacing} from '../../theme/metrics';
import {formatInteger} from '../../utils/formatNumbers';
import {NoNotifications} from './components/NoNotifications';
import {NotificationCard} from './components/NotificationCard';
import {TypeFilter} from './components/TypeFilter';
import {buildNotificationRows, type NotificationRow} from './notificationRows';

export function NotificationsScreen(): ReactElement {
  const {timeZone} = useMembership().organization;
  const today = useToday();
  const showToast = useToast();
  const [markNotifications] = useMarkNotificationsMutation();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const [type, setType] = useState<NotificationType>();
  const unreadCount = useUnreadCount(type);
  const query = usePagedQuery(api.endpoints.listNotifications, {
    type,
    read: isUnreadOnly ? false : undefined,
  });
  const rows = useMemo(
    () => buildNotificationRows(query.items, timeZone, today),
    [query.items, timeZone, today],
  );

  async function setRead(input: PatchedNotificationInputRequest): Promise<void> {
    const {error} = await markNotifications({patchedNotificationInputRequest: input});
    if (error) {
      showToast({message: getErrorMessage(error), isError: true});
    }
  }

  function renderRow(row: NotificationRow): ReactElement {
    if ('heading' in row) {
      return (
        <Column style={styles.heading}>
          <Section title={row.heading} />
        </Column>
      );
    }
    const {id, read} = row.notification;
    return (
      <NotificationCard
        notification={row.notification}
        onToggleRead={() => setRead({ids: [id], read: !read})}
      />
    );
  }

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${formatInteger(unreadCount)} unread` : 'Last 90 days'}
      actions={
        <IconButton
          icon="checkmark-done"
          label="Mark all as read"
          variant="header"
          isDisabled={unreadCount === 0}
          onPress={() => setRead({type, read: true})}
        />
      }>
      <Row isWrapping style={styles.filters}>
        <Row role="radiogroup" aria-label="Filter">
          <Chip
            role="radio"
            label="All"
            isSelected={!isUnreadOnly}
            onPress={() => setIsUnreadOnly(false)}
          />
          <Chip
            role="radio"
            label={unreadCount > 0 ? `Unread ${formatInteger(unreadCount)}` : 'Unread'}
            isSelected={isUnreadOnly}
            onPress={() => setIsUnreadOnly(true)}
          />
        </Row>
        <TypeFilter value={type} onChange={setType} />
      </Row>
      <PagedList
        // Another filter starts at the top.
        key={`${type}-${isUnreadOnly}`}
        query={{...query, items: rows}}
        getKey={row => row.key}
        getItemType={row => ('heading' in row ? 'heading' : 'notification')}
        renderItem={renderRow}
        emptyState={
          <NoNotifications isUnreadOnly={isUnreadOnly} hasTypeFilter={type !== undefined} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs},
  heading: {paddingTop: spacing.xs},
});
