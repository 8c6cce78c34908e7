import {createSelector} from '@reduxjs/toolkit';
import {type ReactElement, useMemo, useState} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {MachineCard} from '../../../components/machines/MachineCard';
import {ScrollBody} from '../../../components/ScrollBody';
import {getMachineStatus} from '../../../domain/stock';
import {selectMachinesById, selectRoutes} from '../../../features/snapshot/snapshotSelectors';
import {useMembership} from '../../../hooks/useMembership';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import {useAppNavigation} from '../../../navigation/rootStack';
import {syncNow} from '../../../sync/syncNow';
import {matchesMachineSearch} from '../../../utils/search';
import {MachineToolbar} from './MachineToolbar';
import {NoMatches} from './NoMatches';

const selectMachinesInRouteOrder = createSelector(
  [selectRoutes, selectMachinesById],
  (routes, machinesById) =>
    [...new Set(routes.flatMap(route => route.machineIds))]
      .flatMap(id => machinesById[id] ?? [])
      .filter(machine => !machine.archived),
);

/** The machines of the member's routes, from the offline snapshot. */
export function OwnMachineList(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {organization} = useMembership();
  const today = useToday();
  const machines = useAppSelector(selectMachinesInRouteOrder);
  const [searchText, setSearchText] = useState('');
  const [needsService, setNeedsService] = useState(false);

  const rows = useMemo(
    () =>
      machines.map(machine => ({machine, status: getMachineStatus(machine, organization, today)})),
    [machines, organization, today],
  );
  const dueRows = rows.filter(({status}) => status.reasons.length > 0);
  const visibleRows = (needsService ? dueRows : rows).filter(({machine}) =>
    matchesMachineSearch(machine, searchText),
  );
  const refreshMachines = (): Promise<unknown> => dispatch(syncNow());

  if (rows.length === 0) {
    return (
      <ScrollBody onRefresh={refreshMachines}>
        <EmptyState
          icon="grid-outline"
          title="No machines yet"
          message="Ask your manager to assign you a route. Its machines will appear here."
        />
      </ScrollBody>
    );
  }
  return (
    <>
      <MachineToolbar
        counts={{machineCount: rows.length, needsServiceCount: dueRows.length}}
        searchText={searchText}
        needsService={needsService}
        onSearchTextChange={setSearchText}
        onNeedsServiceChange={setNeedsService}
      />
      <List
        items={visibleRows}
        getKey={({machine}) => machine.id}
        renderItem={row => (
          <MachineCard
            {...row}
            onPress={() => navigation.navigate('MachineDetail', {machineId: row.machine.id})}
          />
        )}
        emptyState={<NoMatches searchText={searchText} />}
        onRefresh={refreshMachines}
      />
    </>
  );
}
