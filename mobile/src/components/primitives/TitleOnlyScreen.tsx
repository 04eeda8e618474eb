import type { ReactNode } from 'react';

import { Header } from './Header';
import { Screen } from './Screen';

/** The first frame of a screen whose header has too many controls to render at once. */
export function TitleOnlyScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen>
      <Header title={title} />
    </Screen>
  );
}
