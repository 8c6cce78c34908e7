import {type ReactElement, useState} from 'react';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Section} from '../../../components/Section';
import {signOut} from '../../../features/session/sessionThunks';
import {selectWaitingCount} from '../../../features/uploads/uploadSelectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';
import {formatCount, formatInteger} from '../../../utils/formatNumbers';

export function PhoneSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const waitingCount = useAppSelector(selectWaitingCount);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const hasWaitingUploads = waitingCount > 0;

  return (
    <Section title="This phone">
      <ListGroup>
        <ListRow
          title="Uploads"
          subtitle={
            hasWaitingUploads ? `${formatInteger(waitingCount)} waiting` : 'Nothing waiting'
          }
          leading={
            <IconTile
              icon="cloud-upload-outline"
              tone={hasWaitingUploads ? 'warning' : 'success'}
            />
          }
          onPress={() => navigation.navigate('Uploads')}
        />
        <ListRow
          title="Sign out"
          leading={<IconTile icon="log-out-outline" tone="neutral" />}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </ListGroup>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title="Sign out?"
          message="To sign in again, you need a connection and your e-mail."
          confirm={{label: 'Sign out', onPress: () => dispatch(signOut())}}
          onCancel={() => setIsConfirmingSignOut(false)}>
          {hasWaitingUploads && (
            <Notice
              tone="warning"
              message={`${formatCount(waitingCount, 'upload is', 'uploads are')} still waiting. Your work stays on this phone and is sent when you sign in here again.`}
            />
          )}
        </ConfirmSheet>
      )}
    </Section>
  );
}
