import type {ReactElement} from 'react';

import {Field} from '../../../components/Field';
import {OptionRow} from '../../../components/OptionRow';
import {Column} from '../../../components/Stack';
import {ROLE_LABELS} from '../../../domain/members';
import type {Role} from '../../../services/generatedApi';

const OPTIONS: {role: Role; description: string}[] = [
  {role: 'driver', description: 'Services their own routes. Sees no sales or costs.'},
  {role: 'manager', description: 'Sets up everything, sees sales, and can drive too.'},
];

interface RolePickerProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RolePicker({value, onChange}: RolePickerProps): ReactElement {
  return (
    <Field label="Role">
      <Column role="radiogroup" aria-label="Role">
        {OPTIONS.map(({role, description}) => (
          <OptionRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={description}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Column>
    </Field>
  );
}
