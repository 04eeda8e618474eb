import type { ReactNode } from 'react';

import { Text } from '../../components/primitives';

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="metadata" color="tertiaryText">
      {children}
    </Text>
  );
}
