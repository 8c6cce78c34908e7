import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {MAX_CAPACITY} from '../../../domain/slotDrafts';
import {getNewLevel, type LineQuantities, validateVisitLine} from '../../../domain/visitLines';
import {getLineErrorMessage} from '../../../features/visits/visitMessages';
import type {VisitKind, VisitLine} from '../../../services/generatedApi';

const LABEL_BY_FIELD = {counted: 'Counted', removed: 'Removed', filled: 'Filled'};

function listFields(line: VisitLine, visitKind: VisitKind): (keyof LineQuantities)[] {
  if (visitKind !== 'service') {
    return ['counted'];
  }
  return line.isSwap || line.removed > 0 ? ['counted', 'removed', 'filled'] : ['counted', 'filled'];
}

interface QuantityFieldsProps {
  line: VisitLine;
  visitKind: VisitKind;
  quantities: LineQuantities;
  onChange: (changes: Partial<LineQuantities>) => void;
}

export function QuantityFields({
  line,
  visitKind,
  quantities,
  onChange,
}: QuantityFieldsProps): ReactElement {
  const error = validateVisitLine(quantities, line.capacity);
  return (
    <>
      {listFields(line, visitKind).map(field => (
        <Row key={field}>
          <Column isFlexible>
            <AppText variant="bodyStrong">{LABEL_BY_FIELD[field]}</AppText>
            {error?.field === field ? (
              <AppText role="alert" variant="secondaryStrong" color="danger">
                {getLineErrorMessage({code: line.slotCode, capacity: line.capacity}, quantities)}
              </AppText>
            ) : (
              <AppText variant="secondary" color="textMuted">
                Recorded as {line[field]}
              </AppText>
            )}
          </Column>
          <Stepper
            label={LABEL_BY_FIELD[field]}
            value={quantities[field]}
            max={MAX_CAPACITY}
            onChange={value => onChange({[field]: value})}
          />
        </Row>
      ))}
      <Notice
        tone={error ? 'warning' : 'accent'}
        message={`${getNewLevel(quantities)} in the slot after this visit. Sales and later visits are recalculated.`}
      />
    </>
  );
}
