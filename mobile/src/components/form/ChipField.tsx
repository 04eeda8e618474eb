import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipRow, Text } from '../primitives';

interface ChipFieldProps {
  label: string;
  children: ReactNode;
}

export function ChipField({ label, children }: ChipFieldProps): ReactNode {
  return (
    <View role="group" aria-label={label}>
      <Text variant="metadata" color="tertiaryText">
        {label}
      </Text>
      <ChipRow isWrapping>{children}</ChipRow>
    </View>
  );
}
