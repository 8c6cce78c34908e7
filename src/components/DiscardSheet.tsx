import type {ReactElement} from 'react';

import {ConfirmSheet} from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardSheet({onDiscard, onCancel}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here has not been saved."
      cancelLabel="Keep editing"
      confirm={{label: 'Discard', variant: 'danger', onPress: onDiscard}}
      onCancel={onCancel}
    />
  );
}
