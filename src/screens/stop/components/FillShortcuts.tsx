import type {ReactElement} from 'react';

import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Stack';
import type {DraftLine, VisitDraft} from '../../../domain/visitDraft';
import {chooseFill, markNoneLeft} from '../../../domain/visitDraftEdits';
import {isOutOfStock, setStockAnswer} from '../../../domain/visitDraftFills';
import {getLevelBeforeFill} from '../../../domain/visitLines';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {useDevice} from '../../../hooks/useDevice';
import type {Slot} from '../../../services/generatedApi';

interface FillShortcutsProps {
  editor: DraftEditor;
  slot: Slot;
  line: DraftLine;
  onDone: () => void;
}

/** The fills that take one tap. */
export function FillShortcuts({editor, slot, line, onDone}: FillShortcutsProps): ReactElement {
  const {haptics} = useDevice();

  function applyShortcut(edit: (draft: VisitDraft) => VisitDraft): void {
    haptics.playFeedback('tick');
    editor.editDraft(edit);
    onDone();
  }

  function fillToLevel(value: number): void {
    applyShortcut(draft => chooseFill(draft, slot, {figure: 'level', value}));
  }

  return (
    <Row>
      <Chip label={`Full ${slot.capacity}`} onPress={() => fillToLevel(slot.capacity)} />
      {slot.par < slot.capacity && (
        <Chip
          label={`Par ${slot.par}`}
          isDisabled={slot.par < getLevelBeforeFill(line)}
          onPress={() => fillToLevel(slot.par)}
        />
      )}
      {isOutOfStock(editor.draft, line.productId) ? (
        <Chip
          label="Got more"
          onPress={() => applyShortcut(draft => setStockAnswer(draft, line.productId, 'hasSpares'))}
        />
      ) : (
        <Chip label="None left" onPress={() => applyShortcut(draft => markNoneLeft(draft, slot))} />
      )}
    </Row>
  );
}
