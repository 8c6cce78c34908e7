import type {ReactElement} from 'react';

import {ManagerHeaderActions} from '../../components/ManagerHeaderActions';
import {Screen} from '../../components/Screen';
import {selectRoutes} from '../../features/snapshot/snapshotSelectors';
import {selectIsOffline} from '../../features/uploads/uploadSelectors';
import {useMembership} from '../../hooks/useMembership';
import {useAppSelector} from '../../hooks/useStore';
import {FleetList} from './components/FleetList';
import {OwnMachineList} from './components/OwnMachineList';

export function MachinesScreen(): ReactElement {
  const {isManager, organization} = useMembership();
  const isDrivingOffline = useAppSelector(
    state => selectIsOffline(state) && selectRoutes(state).length > 0,
  );
  const showsFleet = isManager && !isDrivingOffline;
  return (
    <Screen
      title="Machines"
      subtitle={showsFleet ? organization.name : 'On your routes'}
      actions={<ManagerHeaderActions />}>
      {showsFleet ? <FleetList /> : <OwnMachineList />}
    </Screen>
  );
}
