import {type ReactElement, useState} from 'react';

import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {NoMachinesFound} from '../../../components/machines/NoMachinesFound';
import {Notice} from '../../../components/Notice';
import {PagedList} from '../../../components/PagedList';
import {Sheet} from '../../../components/Sheet';
import type {PagedQuery} from '../../../hooks/usePagedQuery';
import type {MachineSummary} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';
import {AddToRouteSheet} from './AddToRouteSheet';

interface UnroutedMachinesNoticeProps {
  machines: PagedQuery<MachineSummary>;
}

export function UnroutedMachinesNotice({machines}: UnroutedMachinesNoticeProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedMachine, setSelectedMachine] = useState<MachineSummary | null>(null);
  const subject = formatCount(machines.items.length, 'machine is', 'machines are');

  return (
    <>
      <Notice
        tone="warning"
        message={`${machines.hasNextPage ? 'Over ' : ''}${subject} on no route.`}
        action={{label: 'Review', onPress: () => setIsOpen(true)}}
      />
      {isOpen && (
        <Sheet
          isFullHeight
          title="On no route"
          subtitle="No driver sees these machines. Tap one to put it on a route."
          onClose={() => setIsOpen(false)}>
          <PagedList
            isFlush
            query={machines}
            getKey={machine => machine.id}
            renderItem={machine => (
              <ListRow
                title={machine.name}
                subtitle={machine.locationText}
                leading={<IconTile icon="grid-outline" tone="warning" />}
                onPress={() => setSelectedMachine(machine)}
              />
            )}
            emptyState={<NoMachinesFound searchText="" />}
          />
          {selectedMachine && (
            <AddToRouteSheet machine={selectedMachine} onClose={() => setSelectedMachine(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}
