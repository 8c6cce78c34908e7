import {type ReactElement, useState} from 'react';

import {DeleteAccountSheet} from '../../../components/accounts/DeleteAccountSheet';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Section} from '../../../components/Section';
import {deleteOrganization} from '../../../features/accounts/accountThunks';
import {useMembership} from '../../../hooks/useMembership';
import {useAppDispatch} from '../../../hooks/useStore';
import {NameSheet} from './NameSheet';

export function AccountSection(): ReactElement {
  const dispatch = useAppDispatch();
  const {organization, isManager} = useMembership();
  const [deletionTarget, setDeletionTarget] = useState<'account' | 'organization' | null>(null);
  const closeSheet = (): void => setDeletionTarget(null);

  return (
    <Section title="Your data">
      <ListGroup>
        <ListRow
          title="Delete account"
          titleColor="danger"
          leading={<IconTile icon="person-remove-outline" tone="danger" />}
          onPress={() => setDeletionTarget('account')}
        />
        {isManager && (
          <ListRow
            title="Delete organization"
            titleColor="danger"
            leading={<IconTile icon="trash-outline" tone="danger" />}
            onPress={() => setDeletionTarget('organization')}
          />
        )}
      </ListGroup>
      {deletionTarget === 'account' && <DeleteAccountSheet onClose={closeSheet} />}
      {deletionTarget === 'organization' && (
        <NameSheet
          title="Delete the organization?"
          label="Type its name to confirm"
          submitButton={{label: 'Delete everything', variant: 'danger'}}
          onSubmit={name => dispatch(deleteOrganization(name))}
          onClose={closeSheet}>
          <Notice
            tone="warning"
            message={`This erases “${organization.name}” with all of its machines, visits, photos and sales. It can’t be undone.`}
          />
        </NameSheet>
      )}
    </Section>
  );
}
