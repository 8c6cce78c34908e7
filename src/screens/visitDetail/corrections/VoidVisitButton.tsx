import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Notice} from '../../../components/Notice';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../services/errorMessages';
import {useVoidVisitMutation, type Visit} from '../../../services/generatedApi';

export function VoidVisitButton({visit}: {visit: Visit}): ReactElement {
  const showToast = useToast();
  const [voidVisit, {isLoading, error, reset}] = useVoidVisitMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmVoid(): Promise<void> {
    const result = await voidVisit({id: visit.id});
    if (!result.error) {
      showToast({message: 'Visit voided'});
      closeSheet();
    }
  }

  return (
    <>
      <Button
        label="Void this visit"
        icon="ban"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Void this visit?"
          message={`For a visit entered on the wrong machine. Levels and sales of ${visit.machineName} are recalculated without it, and it stays in the history. This can’t be undone.`}
          confirm={{label: 'Void visit', variant: 'danger', isLoading, onPress: confirmVoid}}
          onCancel={closeSheet}>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
        </ConfirmSheet>
      )}
    </>
  );
}
