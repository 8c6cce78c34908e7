import {type ReactElement, startTransition, useOptimistic} from 'react';

import {NotificationIcon} from '../../../components/accounts/NotificationIcon';
import {AppText} from '../../../components/AppText';
import {ListGroup} from '../../../components/ListGroup';
import {Section} from '../../../components/Section';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  listReceivedTypes,
  MORNING_ALERT_TYPES,
  NOTIFICATION_TYPE_LABELS,
} from '../../../domain/notificationTypes';
import {selectPushToken} from '../../../features/notifications/pushSlice';
import {useMembership} from '../../../hooks/useMembership';
import {useAppSelector} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../services/errorMessages';
import type {NotificationType} from '../../../services/generatedApi';
import {useSaveSettings} from '../useSaveSettings';
import {PermissionNotice} from './PermissionNotice';

function BannerSwitch({type}: {type: NotificationType}): ReactElement {
  const {member} = useMembership();
  const {saveProfile} = useSaveSettings();
  const showToast = useToast();
  const [isEnabled, setIsEnabled] = useOptimistic(member.notifyPrefs[type] ?? true);

  function handleChange(value: boolean): void {
    startTransition(async () => {
      setIsEnabled(value);
      await saveProfile({notifyPrefs: {[type]: value}}).catch(error =>
        showToast({message: getErrorMessage(error), isError: true}),
      );
    });
  }

  return (
    <SwitchRow
      title={NOTIFICATION_TYPE_LABELS[type]}
      subtitle={MORNING_ALERT_TYPES.includes(type) ? 'Daily at 6:00' : 'As they happen'}
      leading={<NotificationIcon type={type} />}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}

export function BannerSection(): ReactElement {
  const {isManager} = useMembership();
  const isDenied = useAppSelector(selectPushToken) === null;
  return (
    <Section title="Notify me about">
      {isDenied && <PermissionNotice />}
      <ListGroup>
        {listReceivedTypes(isManager).map(type => (
          <BannerSwitch key={type} type={type} />
        ))}
      </ListGroup>
      <AppText variant="secondary" color="textMuted">
        What you turn off still appears in Notifications, without a banner.
      </AppText>
    </Section>
  );
}
