import {type ReactElement, useState} from 'react';

import {createDigitKeys, MAX_DIGIT_COUNT} from '../../../components/counting/digitKeys';
import {FigureBox} from '../../../components/counting/FigureBox';
import {KeyGrid} from '../../../components/counting/KeyGrid';
import {PadHeader} from '../../../components/counting/PadHeader';
import type {DraftLine, FillChoice} from '../../../domain/visitDraft';
import {chooseFill} from '../../../domain/visitDraftEdits';
import {getChosenUnits} from '../../../domain/visitDraftFills';
import {getLevelBeforeFill, getNewLevel, validateVisitLine} from '../../../domain/visitLines';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {useDevice} from '../../../hooks/useDevice';
import type {Slot} from '../../../services/generatedApi';
import {FillShortcuts} from './FillShortcuts';

const FIGURES = [
  {figure: 'level', label: 'Fill to', getValue: getNewLevel},
  {figure: 'added', label: 'Add', getValue: (line: DraftLine) => line.filled},
] as const;

interface FillPadProps {
  editor: DraftEditor;
  slot: Slot;
  line: DraftLine;
  onDone: () => void;
}

/** Whether `digits` is too low as a level but starts a valid one, like the 1 of 10. */
function isLevelPrefix(digits: string, slot: Slot, line: DraftLine): boolean {
  const value = Number(digits);
  const isTooLow = getChosenUnits(line, {figure: 'level', value}) < 0;
  return isTooLow && value > 0 && digits.length < MAX_DIGIT_COUNT && value * 10 <= slot.capacity;
}

/** Takes either the level to fill to or the units added, and shows both. */
export function FillPad({editor, slot, line, onDone}: FillPadProps): ReactElement {
  const {haptics} = useDevice();
  const [activeFigure, setActiveFigure] = useState<FillChoice['figure']>('level');
  const [digits, setDigits] = useState('');
  const isIncomplete = activeFigure === 'level' && isLevelPrefix(digits, slot, line);
  const isInvalid = validateVisitLine(line, slot.capacity) !== null;

  function activateFigure(figure: FillChoice['figure']): void {
    setActiveFigure(figure);
    setDigits('');
  }

  function handleChange(nextDigits: string): void {
    haptics.playFeedback('tick');
    setDigits(nextDigits);
    if (activeFigure === 'added' || !isLevelPrefix(nextDigits, slot, line)) {
      const choice = nextDigits === '' ? null : {figure: activeFigure, value: Number(nextDigits)};
      editor.editDraft(draft => chooseFill(draft, slot, choice));
    }
  }

  return (
    <>
      <PadHeader
        title={`Fill ${slot.code}`}
        subtitle={`Has ${getLevelBeforeFill(line)} · holds ${slot.capacity}`}>
        {FIGURES.map(({figure, label, getValue}) => {
          const isActive = figure === activeFigure;
          const typedValue = isActive ? Number(digits) : undefined;
          return (
            <FigureBox
              key={figure}
              label={label}
              caption={label}
              value={isIncomplete ? typedValue : getValue(line)}
              isFilled
              isActive={isActive}
              isInvalid={isActive && isInvalid}
              onPress={() => activateFigure(figure)}
            />
          );
        })}
      </PadHeader>
      <FillShortcuts editor={editor} slot={slot} line={line} onDone={onDone} />
      <KeyGrid
        keys={createDigitKeys({
          digits,
          onChange: handleChange,
          isValid: !isInvalid && !isIncomplete,
          onDone,
        })}
      />
    </>
  );
}
