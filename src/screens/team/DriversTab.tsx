import {type ReactElement, useState} from 'react';

import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SetupList} from '../../components/setup/SetupList';
import {describeRoleAndRoutes, getInitials} from '../../domain/members';
import {api, type Invite, type TeamMember} from '../../services/generatedApi';
import {InviteSheet} from './components/InviteSheet';
import {MemberSheet} from './components/MemberSheet';
import {NewInviteSheet} from './components/NewInviteSheet';
import {OpenInvites} from './components/OpenInvites';

type OpenSheet =
  {name: 'newInvite'} | {name: 'invite'; invite: Invite} | {name: 'member'; member: TeamMember};

export function DriversTab(): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openInvite = (invite: Invite): void => setSheet({name: 'invite', invite});
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <SetupList
        endpoint={api.endpoints.listMembers}
        getArgs={({search, archived}) => ({search, active: !archived, excludeSelf: true})}
        noun="driver"
        icon="people-outline"
        emptyMessage="Invite them with a code, or drive your routes yourself."
        archivedLabel="Deactivated"
        header={<OpenInvites onOpen={openInvite} />}
        onAdd={() => setSheet({name: 'newInvite'})}
        getKey={member => member.uid}
        renderItem={member => (
          <ListGroup>
            <ListRow
              title={member.displayName}
              subtitle={member.active ? describeRoleAndRoutes(member) : member.email}
              leading={
                <IconTile
                  text={getInitials(member.displayName)}
                  tone={member.active ? 'accent' : 'neutral'}
                />
              }
              onPress={() => setSheet({name: 'member', member})}
            />
          </ListGroup>
        )}
      />
      {sheet?.name === 'newInvite' && (
        <NewInviteSheet onCreated={openInvite} onClose={closeSheet} />
      )}
      {sheet?.name === 'invite' && <InviteSheet invite={sheet.invite} onClose={closeSheet} />}
      {sheet?.name === 'member' && <MemberSheet member={sheet.member} onClose={closeSheet} />}
    </>
  );
}
