import type {ReactElement} from 'react';

import {ManagerHeaderActions} from '../../components/ManagerHeaderActions';
import {Screen} from '../../components/Screen';
import {SetupList} from '../../components/setup/SetupList';
import {useMembership} from '../../hooks/useMembership';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useToday} from '../../hooks/useToday';
import {useAppNavigation} from '../../navigation/rootStack';
import {api} from '../../services/generatedApi';
import {RouteCard} from './components/RouteCard';
import {UnroutedMachinesNotice} from './components/UnroutedMachinesNotice';

export function RoutesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const {organization} = useMembership();
  const unroutedMachines = usePagedQuery(api.endpoints.listMachines, {hasRoute: false});

  return (
    <Screen title="Routes" subtitle={organization.name} actions={<ManagerHeaderActions />}>
      <SetupList
        endpoint={api.endpoints.listRoutes}
        getArgs={filter => filter}
        noun="route"
        icon="map-outline"
        emptyMessage="A route gives a driver their machines, in driving order, on the days you choose."
        onAdd={() => navigation.navigate('RouteEditor', {})}
        header={
          unroutedMachines.items.length > 0 ? (
            <UnroutedMachinesNotice machines={unroutedMachines} />
          ) : undefined
        }
        getKey={route => route.id}
        renderItem={route => (
          <RouteCard
            route={route}
            today={today}
            onPress={() => navigation.navigate('RouteEditor', {routeId: route.id})}
          />
        )}
      />
    </Screen>
  );
}
