import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import type {SlotDraft} from '../../../domain/slotDrafts';
import {MIN_TOUCH_SIZE, spacing} from '../../../theme/metrics';
import type {SlotEditor} from '../useSlotEditor';
import {ApplyToRowSheet} from './ApplyToRowSheet';
import {SlotCodeSheet} from './SlotCodeSheet';

/** The selected slot's code, with Rename, Apply to row and Remove. */
export function SlotActions({editor, slot}: {editor: SlotEditor; slot: SlotDraft}): ReactElement {
  const [openSheet, setOpenSheet] = useState<'rename' | 'applyToRow' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const otherSlots = editor.slots.filter(otherSlot => otherSlot !== slot);

  function removeSlot(): void {
    editor.setSlots(otherSlots, otherSlots[editor.slots.indexOf(slot)] ?? otherSlots.at(-1));
    closeSheet();
  }

  return (
    <Row>
      <Touchable
        aria-label={`Rename slot ${slot.code}`}
        onPress={() => setOpenSheet('rename')}
        style={styles.title}>
        <AppText variant="heading" numberOfLines={1} style={styles.code}>
          Slot {slot.code}
        </AppText>
        <Icon name="pencil-outline" size={18} color="accent" />
      </Touchable>
      <Chip label="Apply to row" onPress={() => setOpenSheet('applyToRow')} />
      <IconButton
        icon="trash-outline"
        label={`Remove slot ${slot.code}`}
        variant="neutral"
        onPress={slot.original ? () => setOpenSheet('remove') : removeSlot}
      />
      {openSheet === 'rename' && (
        <SlotCodeSheet
          title={`Rename ${slot.code}`}
          submitLabel="Rename"
          initialCode={slot.code}
          otherSlots={otherSlots}
          onSubmit={code => editor.replaceSelectedSlot({...slot, code})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'applyToRow' && (
        <ApplyToRowSheet editor={editor} slot={slot} onClose={closeSheet} />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={`Remove slot ${slot.code}?`}
          message="Once you save, drivers no longer count or fill it. Its past sales are kept."
          confirm={{label: 'Remove slot', variant: 'danger', onPress: removeSlot}}
          onCancel={closeSheet}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  code: {flexShrink: 1},
});
