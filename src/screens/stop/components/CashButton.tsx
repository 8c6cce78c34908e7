import {type ReactElement, useState} from 'react';

import {IconButton} from '../../../components/IconButton';
import {CashSheet} from '../../../components/visits/CashSheet';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {useMembership} from '../../../hooks/useMembership';
import {formatMoney} from '../../../utils/formatNumbers';

export function CashButton({editor, size}: {editor: DraftEditor; size: number}): ReactElement {
  const {currency} = useMembership().organization;
  const [isEditing, setIsEditing] = useState(false);
  const {cashCollected} = editor.draft;

  function saveAmount(amount: string | null): void {
    editor.editDraft(draft => ({...draft, cashCollected: amount}));
    setIsEditing(false);
  }

  return (
    <>
      <IconButton
        icon={cashCollected ? 'cash' : 'cash-outline'}
        label={
          cashCollected
            ? `Cash collected: ${formatMoney(cashCollected, currency)}`
            : 'Cash collected'
        }
        size={size}
        variant={cashCollected ? 'primary' : 'secondary'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <CashSheet
          initialAmount={cashCollected}
          hint="What you took out of the machine. Leave it blank if you took nothing."
          onSave={saveAmount}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
