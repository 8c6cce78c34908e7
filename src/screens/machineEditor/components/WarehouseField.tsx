import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';

import {WarehouseSheet} from '../../../components/catalog/WarehouseSheet';
import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Stack';
import {selectWarehouses} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {MachineForm} from '../machineForm';

export function WarehouseField({form}: {form: MachineForm}): ReactElement {
  const {field, fieldState} = useController({control: form.control, name: 'warehouseId'});
  const warehouses = useAppSelector(selectWarehouses);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Field label="Warehouse" error={fieldState.error?.message}>
      <Row isWrapping>
        {warehouses
          .filter(({id, archived}) => !archived || id === field.value)
          .map(({id, name}) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              icon={id === field.value ? 'checkmark' : undefined}
              isSelected={id === field.value}
              onPress={() => field.onChange(id)}
            />
          ))}
        <Chip label="New warehouse" icon="add" onPress={() => setIsCreating(true)} />
      </Row>
      {isCreating && (
        <WarehouseSheet
          onSaved={({id}) => field.onChange(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Field>
  );
}
