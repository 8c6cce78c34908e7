import type {ReactElement} from 'react';

import {Field} from '../../../components/Field';
import {Column, Row} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {
  getQuantities,
  MAX_CAPACITY,
  type SlotDraft,
  type SlotQuantities,
} from '../../../domain/slotDrafts';

interface QuantityFieldsProps {
  slot: SlotDraft;
  onChange: (changes: Partial<SlotQuantities>) => void;
}

export function QuantityFields({slot, onChange}: QuantityFieldsProps): ReactElement {
  function renderField(name: keyof SlotQuantities, label: string): ReactElement {
    const range = name === 'capacity' ? {min: 1, max: MAX_CAPACITY} : {max: slot.capacity};
    return (
      <Column isFlexible>
        <Field label={label}>
          <Stepper
            label={label}
            value={getQuantities(slot)[name]}
            onChange={value => onChange({[name]: value})}
            {...range}
          />
        </Field>
      </Column>
    );
  }

  return (
    <Row>
      {renderField('capacity', 'Capacity')}
      {renderField('par', 'Par')}
      {!slot.original && renderField('level', 'In it now')}
    </Row>
  );
}
