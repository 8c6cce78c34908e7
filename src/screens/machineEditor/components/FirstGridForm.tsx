import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {Footer} from '../../../components/Footer';
import {ScrollBody} from '../../../components/ScrollBody';
import {Section} from '../../../components/Section';
import type {SlotDraft} from '../../../domain/slotDrafts';
import {DEFAULT_GRID, generateGrid} from '../../../domain/slotLayouts';
import {formatCount} from '../../../utils/formatNumbers';
import {GridFields} from './GridFields';
import {GridPreview} from './GridPreview';

interface FirstGridFormProps {
  onCreate: (slots: SlotDraft[]) => void;
  onCopy: () => void;
}

/** The Slots tab of a machine that has no slots yet. */
export function FirstGridForm({onCreate, onCopy}: FirstGridFormProps): ReactElement {
  const [options, setOptions] = useState(DEFAULT_GRID);
  const slots = generateGrid([], options);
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
          <GridFields options={options} onChange={setOptions} />
        </Section>
        <GridPreview {...options} />
      </ScrollBody>
      <Footer>
        <Button
          label={`Create ${formatCount(slots.length, 'slot')}`}
          isFlexible
          onPress={() => onCreate(slots)}
        />
      </Footer>
    </>
  );
}
