import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipRow, Text } from '../primitives';

export function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title}>
      <Text variant="label" color="secondaryText">
        {title}
      </Text>
      <ChipRow isWrapping>{children}</ChipRow>
    </View>
  );
}
