import {type ReactElement, useState} from 'react';

import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {TextButton} from '../../../components/TextButton';
import {ROLE_LABELS} from '../../../domain/members';
import {useMembership} from '../../../hooks/useMembership';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {api, type Invite} from '../../../services/generatedApi';
import {formatTimestamp} from '../../../utils/formatDates';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

export function OpenInvites({onOpen}: {onOpen: (invite: Invite) => void}): ReactElement | null {
  const {timeZone} = useMembership().organization;
  const {items: invites, loadNextPage} = usePagedQuery(api.endpoints.listInvites, {});
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (invites.length === 0) {
    return null;
  }

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    loadNextPage();
  }

  return (
    <ListGroup>
      {invites.slice(0, rowCount).map(invite => (
        <ListRow
          key={invite.id}
          title={`Open invite ${invite.code}`}
          subtitle={`${ROLE_LABELS[invite.role]} · Expires ${formatTimestamp(invite.expiresAt, 'day', timeZone)}`}
          leading={<IconTile icon="ticket-outline" tone="success" />}
          onPress={() => onOpen(invite)}
        />
      ))}
      {invites.length > rowCount && <TextButton label="Show more" onPress={showMoreRows} />}
    </ListGroup>
  );
}
