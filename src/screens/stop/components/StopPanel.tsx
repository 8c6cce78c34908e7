import type {ReactElement} from 'react';

import {Chip} from '../../../components/Chip';
import {CountPad} from '../../../components/counting/CountPad';
import {useIsCompact} from '../../../components/counting/useIsCompact';
import {Column, Row} from '../../../components/Stack';
import {findSlot} from '../../../domain/visitDraft';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {useBottomPadding} from '../../../hooks/useBottomInset';
import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, shadows, spacing} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/useTheme';
import type {SlotActions} from '../useSlotActions';
import {CashButton} from './CashButton';
import {CompleteButton} from './CompleteButton';
import {FillPad} from './FillPad';
import {NoteButton} from './NoteButton';
import {PadNotice} from './PadNotice';
import {PhotoButton} from './PhotoButton';

interface StopPanelProps {
  editor: DraftEditor;
  actions: SlotActions;
}

function ActivePad({editor, actions}: StopPanelProps): ReactElement {
  const {openAction, startAction, closeAction, recordCount} = actions;
  const slot = findSlot(editor.draft, editor.draft.activeSlotId);
  const fillLine = openAction?.type === 'fill' && editor.draft.linesBySlotId[openAction.slot.id];
  if (fillLine) {
    return (
      <FillPad
        key={openAction.slot.id}
        editor={editor}
        slot={openAction.slot}
        line={fillLine}
        onDone={closeAction}
      />
    );
  }
  return (
    <CountPad
      editor={editor}
      onCount={recordCount}
      action={
        slot && (
          <Chip icon="trash-outline" label="Remove" onPress={() => startAction(slot, 'remove')} />
        )
      }
    />
  );
}

/** The pad and the visit's buttons. It grows upwards, so a notice never moves a key. */
export function StopPanel({editor, actions}: StopPanelProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const paddingBottom = useBottomPadding();
  const buttonSize = isCompact ? MIN_TOUCH_SIZE : CONTROL_HEIGHT;
  return (
    <Column style={[styles.panel, isCompact && styles.compactPanel, {paddingBottom}]}>
      <PadNotice editor={editor} actions={actions} />
      {editor.draft.machine.slots.length > 0 && <ActivePad editor={editor} actions={actions} />}
      <Row style={styles.buttons}>
        <PhotoButton editor={editor} size={buttonSize} />
        <NoteButton editor={editor} size={buttonSize} />
        <CashButton editor={editor} size={buttonSize} />
        <CompleteButton editor={editor} actions={actions} isCompact={isCompact} />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  compactPanel: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  buttons: {gap: 6, paddingTop: spacing.xs},
}));
