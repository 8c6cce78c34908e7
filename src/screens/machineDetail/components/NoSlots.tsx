import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {useMembership} from '../../../hooks/useMembership';
import {useAppNavigation} from '../../../navigation/rootStack';

export function NoSlots({machineId}: {machineId: string}): ReactElement {
  const navigation = useAppNavigation();
  const {isManager} = useMembership();
  return (
    <EmptyState
      icon="grid-outline"
      title="No slots yet"
      message={`${isManager ? 'Add' : 'Ask your manager to add'} its slots to track stock and sales.`}>
      {isManager && (
        <Button
          label="Add slots"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('MachineEditor', {machineId, tab: 'slots'})}
        />
      )}
    </EmptyState>
  );
}
