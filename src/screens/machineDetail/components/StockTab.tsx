import type {ReactElement} from 'react';

import {AddToTodayButton} from '../../../components/kits/AddToTodayButton';
import {useMachineArchiving} from '../../../components/machines/useMachineArchiving';
import {Notice} from '../../../components/Notice';
import {ScrollBody} from '../../../components/ScrollBody';
import {getMachineStatus} from '../../../domain/stock';
import {useMembership} from '../../../hooks/useMembership';
import {useToday} from '../../../hooks/useToday';
import type {Machine} from '../../../services/generatedApi';
import {ManagerActions} from './ManagerActions';
import {NoSlots} from './NoSlots';
import {SiteCard} from './SiteCard';
import {SlotLevelGrid} from './SlotLevelGrid';
import {StatusCard} from './StatusCard';

interface StockTabProps {
  machine: Machine;
  onRefresh: () => Promise<unknown>;
}

export function StockTab({machine, onRefresh}: StockTabProps): ReactElement {
  const {isManager, organization} = useMembership();
  const toggleArchived = useMachineArchiving();
  const status = getMachineStatus(machine, organization, useToday());
  const hasSlots = machine.slots.length > 0;
  return (
    <ScrollBody onRefresh={onRefresh}>
      {machine.archived && (
        <Notice
          tone="warning"
          message="This machine is archived and gets no service."
          action={
            isManager ? {label: 'Restore', onPress: () => toggleArchived(machine)} : undefined
          }
        />
      )}
      <StatusCard machine={machine} status={status} />
      {!machine.archived && <AddToTodayButton machineId={machine.id} />}
      {isManager && hasSlots && <ManagerActions machine={machine} />}
      {hasSlots ? <SlotLevelGrid slots={status.slots} /> : <NoSlots machineId={machine.id} />}
      <SiteCard machine={machine} />
    </ScrollBody>
  );
}
