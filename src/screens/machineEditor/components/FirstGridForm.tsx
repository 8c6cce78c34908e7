import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {Footer} from '../../../components/Footer';
import {ScrollBody} from '../../../components/ScrollBody';
import {Section} from '../../../components/Section';
import {generateGrid} from '../../../domain/slotLayouts';
import {formatCount} from '../../../utils/formatNumbers';
import type {SlotEditor} from '../useSlotEditor';
import {GridFields} from './GridFields';
import {GridPreview} from './GridPreview';

interface FirstGridFormProps {
  editor: SlotEditor;
  onCopy: () => void;
}

/** The Slots tab of a machine that has no slots yet. */
export function FirstGridForm({editor, onCopy}: FirstGridFormProps): ReactElement {
  const {firstGrid, setFirstGrid, setSlots} = editor;
  const slots = generateGrid([], firstGrid);
  return (
    <>
      <ScrollBody>
        <Button
          label="Copy from a machine"
          icon="copy-outline"
          variant="secondary"
          isCompact
          onPress={onCopy}
        />
        <Section title="Or start from a grid">
          <GridFields options={firstGrid} onChange={setFirstGrid} />
        </Section>
        <GridPreview {...firstGrid} />
      </ScrollBody>
      <Footer>
        <Button
          label={`Create ${formatCount(slots.length, 'slot')}`}
          isFlexible
          onPress={() => setSlots(slots)}
        />
      </Footer>
    </>
  );
}
