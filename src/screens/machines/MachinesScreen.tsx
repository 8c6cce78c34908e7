import type {ReactElement} from 'react';

import {ManagerHeaderActions} from '../../components/ManagerHeaderActions';
import {Screen} from '../../components/Screen';
import {useMembership} from '../../hooks/useMembership';
import {FleetList} from './components/FleetList';
import {OwnMachineList} from './components/OwnMachineList';

export function MachinesScreen(): ReactElement {
  const {isManager, organization} = useMembership();
  return (
    <Screen
      title="Machines"
      subtitle={isManager ? organization.name : 'On your routes'}
      actions={<ManagerHeaderActions />}>
      {isManager ? <FleetList /> : <OwnMachineList />}
    </Screen>
  );
}
