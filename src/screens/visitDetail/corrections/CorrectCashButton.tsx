import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {CashSheet} from '../../../components/visits/CashSheet';
import {useToast} from '../../../hooks/useToast';
import {getErrorMessage} from '../../../services/errorMessages';
import {useCorrectVisitCashMutation, type Visit} from '../../../services/generatedApi';
import {CORRECTION_ERROR_MESSAGES} from './errorMessages';

export function CorrectCashButton({visit}: {visit: Visit}): ReactElement {
  const showToast = useToast();
  const [correctCash, {error, reset}] = useCorrectVisitCashMutation();
  const [isEditing, setIsEditing] = useState(false);

  function closeSheet(): void {
    setIsEditing(false);
    reset();
  }

  async function saveAmount(cashCollected: string | null): Promise<void> {
    const result = await correctCash({id: visit.id, cashCorrectionInputRequest: {cashCollected}});
    if (!result.error) {
      showToast({message: 'Cash saved'});
      closeSheet();
    }
  }

  return (
    <>
      <Button
        label={visit.cashCollected === null ? 'Add cash collected' : 'Correct the cash'}
        icon="cash-outline"
        variant="secondary"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <CashSheet
          initialAmount={visit.cashCollected}
          hint="What the driver took out of the machine. Leave it blank if they took nothing."
          error={error && getErrorMessage(error, CORRECTION_ERROR_MESSAGES)}
          onSave={saveAmount}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
