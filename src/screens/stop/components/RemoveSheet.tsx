import {type ReactElement, useState} from 'react';

import {Chip} from '../../../components/Chip';
import {FormSheet} from '../../../components/FormSheet';
import {ListGroup} from '../../../components/ListGroup';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Stack';
import {removeUnits} from '../../../domain/visitDraftEdits';
import {type SlotSheetProps, useSlotSubtitle} from './slotSheet';
import {UnitsRemovedRow} from './UnitsRemovedRow';

const REASONS = [
  {reason: 'expired', label: 'Expired', icon: 'calendar-outline'},
  {reason: 'damaged', label: 'Damaged', icon: 'bandage-outline'},
] as const;

/** Takes expired or damaged units out of a counted slot. */
export function RemoveSheet({editor, slot, onClose}: SlotSheetProps): ReactElement {
  const line = editor.draft.linesBySlotId[slot.id];
  const counted = line?.counted ?? 0;
  const subtitle = useSlotSubtitle(slot, line);
  const [removed, setRemoved] = useState(line?.removed || Math.min(counted, 1));
  const [removalReason, setRemovalReason] = useState(line?.removalReason ?? 'expired');

  function saveRemoval(): void {
    editor.editDraft(draft => removeUnits(draft, slot, {removed, removalReason}));
    onClose();
  }

  return (
    <FormSheet
      title={`Remove from ${slot.code}`}
      subtitle={subtitle}
      isDirty={false}
      submit={{label: 'Save removal', onPress: saveRemoval}}
      onClose={onClose}>
      <Row role="radiogroup" aria-label="Reason">
        {REASONS.map(({reason, label, icon}) => (
          <Chip
            key={reason}
            role="radio"
            icon={icon}
            label={label}
            isSelected={reason === removalReason}
            onPress={() => setRemovalReason(reason)}
          />
        ))}
      </Row>
      <ListGroup>
        <UnitsRemovedRow value={removed} max={counted} onChange={setRemoved} />
      </ListGroup>
      <Notice tone="accent" message="Removed units are recorded as waste, never as sales." />
    </FormSheet>
  );
}
