import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {Column} from '../../components/Stack';
import {useMembership} from '../../hooks/useMembership';
import {AccountSection} from './components/AccountSection';
import {BannerSection} from './components/BannerSection';
import {OrganizationSection} from './components/OrganizationSection';
import {PhoneSection} from './components/PhoneSection';
import {ProfileCard} from './components/ProfileCard';

export function SettingsScreen(): ReactElement {
  const {organization, isManager} = useMembership();
  return (
    <Screen title="Settings" subtitle={organization.name}>
      <ScrollBody>
        <Column gap="lg">
          <ProfileCard />
          {isManager && <OrganizationSection />}
          <BannerSection />
          <PhoneSection />
          <AccountSection />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
