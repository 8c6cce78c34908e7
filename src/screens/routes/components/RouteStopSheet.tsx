import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import type {RouteMachine} from '../../../services/generatedApi';

interface RouteStopSheetProps {
  machine: RouteMachine;
  machines: RouteMachine[];
  onChange: (machines: RouteMachine[]) => void;
  onClose: () => void;
}

/** Moves or removes a stop without dragging. */
export function RouteStopSheet({
  machine,
  machines,
  onChange,
  onClose,
}: RouteStopSheetProps): ReactElement {
  const otherMachines = machines.filter(({id}) => id !== machine.id);

  function moveToIndex(index: number): void {
    onChange([...otherMachines.slice(0, index), machine, ...otherMachines.slice(index)]);
  }

  function removeStop(): void {
    onChange(otherMachines);
    onClose();
  }

  return (
    <Sheet
      title={machine.name}
      subtitle={machine.locationText}
      onClose={onClose}
      footer={
        <>
          <Button label="Remove from route" variant="danger" isFlexible onPress={removeStop} />
          <Button label="Done" isFlexible onPress={onClose} />
        </>
      }>
      <ListGroup>
        <ListRow
          title="Stop number"
          subtitle={`From 1 to ${machines.length}`}
          trailing={
            <Stepper
              label="Stop number"
              value={machines.findIndex(({id}) => id === machine.id) + 1}
              min={1}
              max={machines.length}
              onChange={stopNumber => moveToIndex(stopNumber - 1)}
            />
          }
        />
      </ListGroup>
    </Sheet>
  );
}
