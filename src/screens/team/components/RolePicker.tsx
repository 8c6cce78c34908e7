import type {ReactElement} from 'react';

import {Field} from '../../../components/Field';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {OptionRow} from '../../../components/OptionRow';
import {Column} from '../../../components/Stack';
import {ROLE_LABELS} from '../../../domain/members';
import type {Role} from '../../../services/generatedApi';

const OPTIONS: {role: Role; icon: IconName; description: string}[] = [
  {
    role: 'driver',
    icon: 'car-outline',
    description: 'Services their own routes. Sees no sales or costs.',
  },
  {
    role: 'manager',
    icon: 'briefcase-outline',
    description: 'Sets up everything, sees sales, and can drive too.',
  },
];

interface RolePickerProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RolePicker({value, onChange}: RolePickerProps): ReactElement {
  return (
    <Field label="Role">
      <Column role="radiogroup" aria-label="Role">
        {OPTIONS.map(({role, icon, description}) => (
          <OptionRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={description}
            leading={<IconTile icon={icon} />}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Column>
    </Field>
  );
}
