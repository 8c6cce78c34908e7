import {type ReactElement, useState} from 'react';

import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {getInitials, ROLE_LABELS} from '../../../domain/members';
import {useMembership} from '../../../hooks/useMembership';
import {useSaveSettings} from '../useSaveSettings';
import {NameSheet} from './NameSheet';

export function ProfileCard(): ReactElement {
  const {member} = useMembership();
  const {saveProfile} = useSaveSettings();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          title={member.displayName}
          subtitle={`${member.email}\n${ROLE_LABELS[member.role]}`}
          leading={<IconTile text={getInitials(member.displayName)} size={52} />}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        <NameSheet
          title="Your name"
          initialName={member.displayName}
          onSubmit={displayName => saveProfile({displayName})}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
