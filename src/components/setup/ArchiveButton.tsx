import type {ReactElement} from 'react';

import {TextButton} from '../TextButton';

interface ArchiveButtonProps {
  noun: string;
  isArchived: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An editor's tap alternative to swiping an ArchivableRow. */
export function ArchiveButton({
  noun,
  isArchived,
  ...buttonProps
}: ArchiveButtonProps): ReactElement {
  return isArchived ? (
    <TextButton label={`Restore ${noun}`} icon="arrow-undo-outline" {...buttonProps} />
  ) : (
    <TextButton label={`Archive ${noun}`} icon="archive-outline" tone="danger" {...buttonProps} />
  );
}
