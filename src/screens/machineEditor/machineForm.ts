import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {getMachinePin} from '../../components/machines/PinView';
import type {Coordinates} from '../../device/DeviceServices';
import {nameSchema} from '../../domain/nameSchema';
import {convertToSlotDraft, convertToSlotInput, type SlotDraft} from '../../domain/slotDrafts';
import type {MessagesByCode} from '../../services/errorMessages';
import type {
  Machine,
  MachineInputRequest,
  PatchedMachineUpdateRequest,
  Warehouse,
} from '../../services/generatedApi';

export const LOCATION_MAX_LENGTH = 300;
export const ACCESS_NOTES_MAX_LENGTH = 1000;
export const MAX_SERVICE_INTERVAL_DAYS = 60;
const DEFAULT_SERVICE_INTERVAL_DAYS = 7;

export const MACHINE_ERROR_MESSAGES: MessagesByCode = {
  does_not_exist: 'This was archived meanwhile. Choose another.',
  duplicate_slot_code: 'Another slot has this code.',
  visited_slot_needs_product:
    'A driver has just stocked this slot. Choose a product, or remove the slot.',
};

// The controls of the pin, the interval and the slots cannot produce an invalid value.
export const machineSchema = z.object({
  name: nameSchema,
  locationText: z.string().trim(),
  accessNotes: z.string().trim(),
  warehouseId: z.string().min(1, 'Choose the warehouse that supplies this machine.'),
  pin: z.custom<Coordinates | null>(),
  serviceIntervalDays: z.number(),
  slots: z.custom<SlotDraft[]>(),
});

export type MachineFormValues = z.infer<typeof machineSchema>;
export type MachineForm = UseFormReturn<MachineFormValues, unknown, MachineFormValues>;

export function getMachineFormValues(machine: Machine): MachineFormValues {
  return {
    name: machine.name,
    locationText: machine.locationText,
    accessNotes: machine.accessNotes,
    warehouseId: machine.warehouseId,
    pin: getMachinePin(machine),
    serviceIntervalDays: machine.serviceIntervalDays,
    slots: machine.slots.map(convertToSlotDraft),
  };
}

/** Preselects the warehouse and interval of `source`, the machine to copy, or the only warehouse. */
export function getNewMachineFormValues(
  warehouses: readonly Warehouse[],
  source?: Machine,
): MachineFormValues {
  const activeIds = warehouses.filter(({archived}) => !archived).map(({id}) => id);
  return {
    name: '',
    locationText: '',
    accessNotes: '',
    warehouseId: activeIds.find(id => activeIds.length === 1 || id === source?.warehouseId) ?? '',
    pin: null,
    serviceIntervalDays: source?.serviceIntervalDays ?? DEFAULT_SERVICE_INTERVAL_DAYS,
    slots: [],
  };
}

export function getMachineInput({pin, slots, ...fields}: MachineFormValues): MachineInputRequest {
  return {...fields, ...(pin ?? {lat: null, lng: null}), slots: slots.map(convertToSlotInput)};
}

/** Returns only the edited fields, which keeps what another manager changed meanwhile. */
export function getMachineChanges(
  values: MachineFormValues,
  initialValues: MachineFormValues,
): PatchedMachineUpdateRequest {
  function isEdited(inputName: string): boolean {
    const isPin = inputName === 'lat' || inputName === 'lng';
    const name = isPin ? 'pin' : (inputName as keyof MachineFormValues);
    return JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]);
  }
  return Object.fromEntries(
    Object.entries(getMachineInput(values)).filter(([name]) => isEdited(name)),
  );
}
