import { useDeferredValue, type ReactNode } from 'react';

/** Mounts children in an interruptible render after the first, so the rest of a screen shows sooner. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
