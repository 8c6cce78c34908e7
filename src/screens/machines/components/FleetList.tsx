import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingAddButton} from '../../../components/FloatingAddButton';
import {FloatingSpacer} from '../../../components/FloatingSpacer';
import {MachineCard} from '../../../components/machines/MachineCard';
import {useMachineSearch} from '../../../components/machines/useMachineSearch';
import {PagedList} from '../../../components/PagedList';
import {ScrollBody} from '../../../components/ScrollBody';
import {useAppNavigation} from '../../../navigation/rootStack';
import {useGetMachineCountsQuery} from '../../../services/generatedApi';
import {MachineToolbar} from './MachineToolbar';
import {NoMatches} from './NoMatches';

/** The organization's machines, paged by the server. */
export function FleetList(): ReactElement {
  const navigation = useAppNavigation();
  const [needsService, setNeedsService] = useState(false);
  const {searchText, setSearchText, query} = useMachineSearch(needsService ? {needsService} : {});
  const countsQuery = useGetMachineCountsQuery();
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), countsQuery.refetch()]);
  const addMachine = (): void => navigation.navigate('MachineEditor', {});

  if (countsQuery.data?.machineCount === 0) {
    return (
      <ScrollBody onRefresh={refetch}>
        <EmptyState
          icon="grid-outline"
          title="Your fleet starts here"
          message="Add a machine to see how full it is and when it needs service.">
          <Button label="Add a machine" icon="add" onPress={addMachine} />
          <Button
            label="Import a spreadsheet"
            icon="document-text-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Import', {kind: 'machines'})}
          />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <>
      <MachineToolbar
        counts={countsQuery.data}
        searchText={searchText}
        needsService={needsService}
        onSearchTextChange={setSearchText}
        onNeedsServiceChange={setNeedsService}
      />
      <PagedList
        query={{...query, refetch}}
        getKey={machine => machine.id}
        renderItem={machine => (
          <MachineCard
            machine={machine}
            status={machine}
            onPress={() => navigation.navigate('MachineDetail', {machineId: machine.id})}
          />
        )}
        emptyState={<NoMatches searchText={searchText} />}
        footer={<FloatingSpacer />}
      />
      {query.items.length > 0 && <FloatingAddButton label="New machine" onPress={addMachine} />}
    </>
  );
}
