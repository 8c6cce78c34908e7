import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {clearUnpickedQty, type LineEdit, markPicked} from '../../../domain/kitLines';
import {formatCount} from '../../../utils/formatNumbers';

interface UnpickedLinesSheetProps {
  unpickedCount: number;
  onStart: (lastEdit: LineEdit) => void;
  onClose: () => void;
}

export function UnpickedLinesSheet({
  unpickedCount,
  onStart,
  onClose,
}: UnpickedLinesSheetProps): ReactElement {
  return (
    <Sheet title={`${formatCount(unpickedCount, 'product')} not ticked`} onClose={onClose}>
      <AppText color="textMuted">
        Starting the route locks the kit. Say what is in the van, so that you’re warned before a
        product runs out.
      </AppText>
      <Button label="I loaded everything" onPress={() => onStart(markPicked)} />
      <Button
        label="I loaded only what’s ticked"
        variant="secondary"
        onPress={() => onStart(clearUnpickedQty)}
      />
    </Sheet>
  );
}
