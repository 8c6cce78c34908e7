import type {ReactElement} from 'react';
import {View} from 'react-native';

import {NotificationIcon} from '../../../components/accounts/NotificationIcon';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Stack';
import {SwipeRow} from '../../../components/SwipeRow';
import {Touchable} from '../../../components/Touchable';
import {useOpenNotification} from '../../../features/notifications/useOpenNotification';
import {useMembership} from '../../../hooks/useMembership';
import type {Notification} from '../../../services/generatedApi';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import {formatTimestamp} from '../../../utils/formatDates';
import {formatMoney} from '../../../utils/formatNumbers';

interface NotificationCardProps {
  notification: Notification;
  onToggleRead: () => void;
}

export function NotificationCard({
  notification,
  onToggleRead,
}: NotificationCardProps): ReactElement {
  const styles = useStyles();
  const {currency, timeZone} = useMembership().organization;
  const openNotification = useOpenNotification();
  const {id, type, machineId, machineName, text, revenue, read, createdAt} = notification;
  // After a skip, the manager needs the machine's state, and the visit has no lines to show.
  const visitId = type === 'visitCompleted' ? notification.visitId : null;

  return (
    <SwipeRow
      itemId={id}
      action={{label: read ? 'Unread' : 'Read', variant: 'secondary', onPress: onToggleRead}}>
      {isRevealed => (
        <>
          <Card
            style={[styles.card, !read && styles.unreadCard]}
            onPress={() => isRevealed || openNotification({id, machineId, visitId})}>
            <NotificationIcon type={type} />
            <Column gap="xxs" isFlexible>
              <Row style={[styles.titleRow, !read && styles.unreadTitleRow]}>
                <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
                  {machineName}
                </AppText>
                <AppText variant="secondary" color="textMuted">
                  {formatTimestamp(createdAt, 'time', timeZone)}
                </AppText>
              </Row>
              <AppText variant="secondary" color="textMuted">
                {revenue === null ? text : `${text} ${formatMoney(revenue, currency)} sold.`}
              </AppText>
            </Column>
          </Card>
          {!read && (
            <Touchable
              aria-label={`Mark as read: ${machineName}`}
              onPress={() => onToggleRead()}
              style={styles.dotButton}>
              <View style={styles.dot} />
            </Touchable>
          )}
        </>
      )}
    </SwipeRow>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {flexDirection: 'row', alignItems: 'center'},
  unreadCard: {borderColor: colors.chart},
  titleRow: {alignItems: 'baseline'},
  unreadTitleRow: {paddingRight: spacing.lg},
  title: {flex: 1},
  dotButton: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingLeft: spacing.xs,
  },
  dot: {width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent},
}));
