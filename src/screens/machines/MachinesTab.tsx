import type {ReactElement} from 'react';

import {IconTile} from '../../components/IconTile';
import {useMachineArchiving} from '../../components/machines/useMachineArchiving';
import {ArchivableRow} from '../../components/setup/ArchivableRow';
import {SetupList} from '../../components/setup/SetupList';
import {useAppNavigation} from '../../navigation/rootStack';
import {api} from '../../services/generatedApi';
import {formatCount} from '../../utils/formatNumbers';

export function MachinesTab(): ReactElement {
  const navigation = useAppNavigation();
  const toggleArchived = useMachineArchiving();
  return (
    <SetupList
      endpoint={api.endpoints.listMachines}
      getArgs={filter => filter}
      noun="machine"
      icon="grid-outline"
      emptyMessage="Add a machine and say what each slot holds. The next one can be a copy."
      onAdd={() => navigation.navigate('MachineEditor', {})}
      onImport={() => navigation.navigate('Import', {kind: 'machines'})}
      getKey={machine => machine.id}
      renderItem={machine => (
        <ArchivableRow
          itemId={machine.id}
          title={machine.name}
          subtitle={[
            machine.slotCount > 0 ? formatCount(machine.slotCount, 'slot') : 'No slots yet',
            machine.locationText,
          ]
            .filter(Boolean)
            .join(' · ')}
          leading={<IconTile icon="grid-outline" tone={machine.archived ? 'neutral' : 'accent'} />}
          isArchived={machine.archived}
          onPress={() => navigation.navigate('MachineEditor', {machineId: machine.id})}
          onToggleArchived={() => toggleArchived(machine)}
        />
      )}
    />
  );
}
