import {useState} from 'react';
import {useController} from 'react-hook-form';

import {sortSlots} from '../../domain/slotCodes';
import type {SlotDraft} from '../../domain/slotDrafts';
import {DEFAULT_GRID, type GridOptions, restoreSavedSlots} from '../../domain/slotLayouts';
import type {MachineForm} from './machineForm';

export interface SlotEditor {
  slots: SlotDraft[];
  /** Undefined only while there are no slots. */
  selectedSlot: SlotDraft | undefined;
  selectSlot: (code: string) => void;
  /** Replaces all slots, and selects `nextSelection` if it is given. */
  setSlots: (slots: SlotDraft[], nextSelection?: SlotDraft) => void;
  replaceSelectedSlot: (slot: SlotDraft) => void;
  /** The grid to create while there are no slots. Kept here, so that it survives a tab change. */
  firstGrid: GridOptions;
  setFirstGrid: (options: GridOptions) => void;
  /** The server's reason for refusing the slot. */
  getSlotError: (slot: SlotDraft) => string | undefined;
}

/** The form's slots and the selection among them. */
export function useSlotEditor(form: MachineForm, initialSlots: readonly SlotDraft[]): SlotEditor {
  const {field, formState} = useController({control: form.control, name: 'slots'});
  const [selectedCode, selectSlot] = useState<string>();
  const [firstGrid, setFirstGrid] = useState(DEFAULT_GRID);
  const slots = field.value;
  const selectedSlot = slots.find(({code}) => code === selectedCode) ?? slots[0];

  function setSlots(nextSlots: SlotDraft[], nextSelection?: SlotDraft): void {
    field.onChange(sortSlots(restoreSavedSlots(nextSlots, initialSlots)));
    if (nextSelection) {
      selectSlot(nextSelection.code);
    }
  }

  return {
    slots,
    selectedSlot,
    selectSlot,
    setSlots,
    firstGrid,
    setFirstGrid,
    replaceSelectedSlot(replacement) {
      const nextSlots = slots.map(slot => (slot === selectedSlot ? replacement : slot));
      setSlots(nextSlots, replacement);
    },
    getSlotError(slot) {
      const errors = formState.errors.slots?.[slots.indexOf(slot)];
      return (errors?.productId ?? errors?.code)?.message;
    },
  };
}
