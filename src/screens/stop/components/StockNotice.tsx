import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {findSlot, getLastEditedSlotId, type VisitDraft} from '../../../domain/visitDraft';
import {isOutOfStock, setStockAnswer, type StockAnswer} from '../../../domain/visitDraftFills';
import {getNewLevel} from '../../../domain/visitLines';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import type {Slot} from '../../../services/generatedApi';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import type {SlotActions} from '../useSlotActions';

/** The counted slot that the pad points at, or else the slot that was edited last. */
function findLatestSlot(draft: VisitDraft): Slot | undefined {
  const isActiveSlotCounted = draft.activeSlotId && draft.linesBySlotId[draft.activeSlotId];
  return findSlot(draft, isActiveSlotCounted ? draft.activeSlotId : getLastEditedSlotId(draft));
}

interface StockNoticeProps {
  editor: DraftEditor;
  actions: SlotActions;
}

/** Says that the latest fill exceeds the kit, or offers a swap for a slot that stays short. */
export function StockNotice({
  editor: {draft, editDraft},
  actions,
}: StockNoticeProps): ReactElement | null {
  const styles = useStyles();
  const slot = findLatestSlot(draft);
  const line = slot && draft.linesBySlotId[slot.id];
  if (!slot || !line) {
    return null;
  }

  if (line.shortage > 0) {
    const saveAnswer = (answer: StockAnswer): VisitDraft =>
      editDraft(current => setStockAnswer(current, line.productId, answer));
    return (
      <Row gap="xs" style={styles.shortage}>
        <Column isFlexible role="alert">
          <AppText variant="secondaryStrong" color="warning">
            Running out
          </AppText>
          <AppText variant="caption" color="warning">
            {slot.code}: kit has {line.filled - line.shortage} of {line.filled}
          </AppText>
        </Column>
        <Chip label="None left" onPress={() => saveAnswer('noneLeft')} />
        <Chip label="Got more" onPress={() => saveAnswer('hasSpares')} />
      </Row>
    );
  }

  const level = getNewLevel(line);
  if (isOutOfStock(draft, line.productId) && level < slot.capacity) {
    return (
      <Notice
        tone="warning"
        message={`${slot.code} stays at ${level} of ${slot.capacity}.`}
        action={{label: 'Swap it', onPress: () => actions.startAction(slot, 'swap')}}
      />
    );
  }
  return null;
}

const useStyles = createStylesHook(colors => ({
  shortage: {
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.warningTint,
  },
}));
