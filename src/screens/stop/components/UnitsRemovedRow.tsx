import type {ReactElement} from 'react';

import {ListRow} from '../../../components/ListRow';
import {Stepper} from '../../../components/Stepper';

interface UnitsRemovedRowProps {
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function UnitsRemovedRow(stepperProps: UnitsRemovedRowProps): ReactElement {
  return (
    <ListRow
      title="Units removed"
      subtitle={`Up to ${stepperProps.max}`}
      trailing={<Stepper label="Units removed" {...stepperProps} />}
    />
  );
}
