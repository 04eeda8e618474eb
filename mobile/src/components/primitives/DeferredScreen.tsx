import type { ReactNode } from 'react';

import { DeferredContent } from './DeferredContent';
import { Header } from './Header';
import { Screen } from './Screen';

interface DeferredScreenProps {
  title?: string;
  children: ReactNode;
}

/** Shows only a header in the first frame, for a screen whose own header needs costly hooks. */
export function DeferredScreen({ title, children }: DeferredScreenProps): ReactNode {
  const emptyScreen = (
    <Screen>
      <Header title={title} />
    </Screen>
  );
  return <DeferredContent fallback={emptyScreen}>{children}</DeferredContent>;
}
