import {type ReactElement, useState} from 'react';

import {BrandScreen} from '../../components/accounts/BrandScreen';
import {DeleteAccountSheet} from '../../components/accounts/DeleteAccountSheet';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {TextButton} from '../../components/TextButton';
import {signOut} from '../../features/session/sessionThunks';
import {useAppDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/rootStack';

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>): ReactElement {
  const dispatch = useAppDispatch();
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);
  return (
    <BrandScreen
      title="Welcome"
      message="You’re signed in. How will you use Fillrun?"
      links={
        <>
          <TextButton label="Sign out" onPress={() => dispatch(signOut())} />
          <TextButton
            label="Delete account"
            tone="neutral"
            onPress={() => setIsDeletingAccount(true)}
          />
        </>
      }>
      <ListGroup>
        <ListRow
          title="Create an organization"
          subtitle="I run the business, alone or with drivers."
          leading={<IconTile icon="storefront-outline" size={48} />}
          onPress={() => navigation.navigate('CreateOrganization')}
        />
        <ListRow
          title="Join with an invite code"
          subtitle="My manager sent me a code."
          leading={<IconTile icon="ticket-outline" tone="success" size={48} />}
          onPress={() => navigation.navigate('JoinOrganization')}
        />
      </ListGroup>
      {isDeletingAccount && <DeleteAccountSheet onClose={() => setIsDeletingAccount(false)} />}
    </BrandScreen>
  );
}
