import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';

import {MachinePickerSheet} from '../../../components/machines/MachinePickerSheet';
import {Notice} from '../../../components/Notice';
import {getErrorMessage} from '../../../services/errorMessages';
import {type Machine, useGetMachineQuery} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';

interface CopyMachineSheetProps {
  /** The number of slots that the copy replaces. */
  slotCount: number;
  /** Called before `onClose`. */
  onCopy: (source: Machine) => void;
  onClose: () => void;
}

export function CopyMachineSheet({
  slotCount,
  onCopy,
  onClose,
}: CopyMachineSheetProps): ReactElement {
  const [sourceId, setSourceId] = useState<string>();
  const {currentData, error, refetch} = useGetMachineQuery(sourceId ? {id: sourceId} : skipToken);

  const finishCopy = useEffectEvent((source: Machine) => {
    onCopy(source);
    onClose();
  });
  useEffect(() => {
    if (currentData) {
      finishCopy(currentData);
    }
  }, [currentData]);

  return (
    <MachinePickerSheet
      title="Copy from a machine"
      subtitle={
        slotCount > 0
          ? `Its slots and products replace the ${formatCount(slotCount, 'slot')} here.`
          : 'Copies its slots and products, but not its stock.'
      }
      selectedId={sourceId}
      onSelect={({id}) => setSourceId(id)}
      onClose={onClose}>
      {error ? (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{label: 'Retry', onPress: refetch}}
        />
      ) : null}
    </MachinePickerSheet>
  );
}
