import type {ReactElement} from 'react';
import {Switch} from 'react-native';

import {useTheme} from '../theme/useTheme';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: colors.controlBorder, true: colors.primary}}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
