import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {NAME_MAX_LENGTH} from '../../domain/limits';
import {nameSchema} from '../../domain/nameSchema';
import {useClientId} from '../../hooks/useClientId';
import {setFormErrors} from '../../services/errorMessages';
import {
  useCreateWarehouseMutation,
  useUpdateWarehouseMutation,
  type Warehouse,
} from '../../services/generatedApi';
import {FormSheet} from '../FormSheet';
import {FormTextField} from '../FormTextField';
import {ArchiveButton} from '../setup/ArchiveButton';

const warehouseSchema = z.object({name: nameSchema});

interface WarehouseSheetProps {
  /** The warehouse to edit. Without it, the sheet creates one. */
  warehouse?: Warehouse;
  /** Called before `onClose`. */
  onSaved?: (warehouse: Warehouse) => void;
  onToggleArchived?: (warehouse: Warehouse) => void;
  onClose: () => void;
}

export function WarehouseSheet({
  warehouse,
  onSaved,
  onToggleArchived,
  onClose,
}: WarehouseSheetProps): ReactElement {
  const {clientId} = useClientId();
  const [createWarehouse] = useCreateWarehouseMutation();
  const [updateWarehouse] = useUpdateWarehouseMutation();
  const form = useForm({
    resolver: zodResolver(warehouseSchema),
    defaultValues: {name: warehouse?.name ?? ''},
  });
  const {errors, isDirty, isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async input => {
    const request = warehouse
      ? updateWarehouse({id: warehouse.id, patchedWarehouseUpdateRequest: input})
      : createWarehouse({warehouseInputRequest: {id: clientId, ...input}});
    try {
      const savedWarehouse = await request.unwrap();
      onSaved?.(savedWarehouse);
      onClose();
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <FormSheet
      title={warehouse ? 'Edit warehouse' : 'New warehouse'}
      isDirty={isDirty}
      error={errors.root?.message}
      submit={{label: 'Save warehouse', isLoading: isSubmitting, onPress: submitForm}}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="Where drivers load up: a depot, a storage unit or your garage."
        maxLength={NAME_MAX_LENGTH}
        autoFocus={!warehouse}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {warehouse && onToggleArchived && (
        <ArchiveButton
          noun="warehouse"
          isArchived={warehouse.archived}
          isDisabled={isDirty}
          onPress={() => onToggleArchived(warehouse)}
        />
      )}
    </FormSheet>
  );
}
