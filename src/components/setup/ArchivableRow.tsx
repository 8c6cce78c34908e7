import type {ReactElement} from 'react';

import {ListGroup} from '../ListGroup';
import {ListRow, type ListRowProps} from '../ListRow';
import {SwipeRow} from '../SwipeRow';

interface ArchivableRowProps extends ListRowProps {
  itemId: string;
  isArchived: boolean;
  onPress: () => void;
  onToggleArchived: () => void;
}

/** A card of a SetupList that reveals Archive or Restore when swiped. */
export function ArchivableRow({
  itemId,
  isArchived,
  onPress,
  onToggleArchived,
  ...rowProps
}: ArchivableRowProps): ReactElement {
  return (
    <SwipeRow
      itemId={itemId}
      action={{
        label: isArchived ? 'Restore' : 'Archive',
        variant: isArchived ? 'secondary' : 'danger',
        onPress: onToggleArchived,
      }}>
      {isRevealed => (
        <ListGroup>
          <ListRow {...rowProps} onPress={() => !isRevealed && onPress()} />
        </ListGroup>
      )}
    </SwipeRow>
  );
}
