import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from '../../theme/ThemeProvider';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.onMedia}
          trackColor={{ false: colors.neutral, true: colors.accent }}
        />
      }
    />
  );
}
