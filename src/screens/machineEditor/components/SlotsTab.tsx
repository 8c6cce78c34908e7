import {type ReactElement, useState} from 'react';

import {copyLayout} from '../../../domain/slotLayouts';
import {selectProductsById, selectWarehouses} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Machine} from '../../../services/generatedApi';
import {getNewMachineFormValues, type MachineForm} from '../machineForm';
import type {SlotEditor} from '../useSlotEditor';
import {CopyMachineSheet} from './CopyMachineSheet';
import {FirstGridForm} from './FirstGridForm';
import {LayoutToolbar} from './LayoutToolbar';
import {SlotDraftGrid} from './SlotDraftGrid';
import {SlotPanel} from './SlotPanel';

const COPIED_DETAILS = ['warehouseId', 'serviceIntervalDays'] as const;

interface SlotsTabProps {
  form: MachineForm;
  editor: SlotEditor;
  isNewMachine: boolean;
}

export function SlotsTab({form, editor, isNewMachine}: SlotsTabProps): ReactElement {
  const productsById = useAppSelector(selectProductsById);
  const warehouses = useAppSelector(selectWarehouses);
  const [isCopying, setIsCopying] = useState(false);
  const {dirtyFields} = form.formState;

  function copyMachine(source: Machine): void {
    editor.setSlots(copyLayout(editor.slots, source.slots, productsById));
    if (isNewMachine) {
      const sourceValues = getNewMachineFormValues(warehouses, source);
      for (const name of COPIED_DETAILS.filter(detail => !dirtyFields[detail])) {
        form.setValue(name, sourceValues[name], {shouldValidate: form.formState.isSubmitted});
      }
    }
  }

  return (
    <>
      {editor.selectedSlot ? (
        <>
          <SlotDraftGrid
            editor={editor}
            toolbar={<LayoutToolbar editor={editor} onCopy={() => setIsCopying(true)} />}
          />
          <SlotPanel editor={editor} slot={editor.selectedSlot} />
        </>
      ) : (
        <FirstGridForm editor={editor} onCopy={() => setIsCopying(true)} />
      )}
      {isCopying && (
        <CopyMachineSheet
          slotCount={editor.slots.length}
          onCopy={copyMachine}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
