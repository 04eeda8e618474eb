import { useDeferredValue, type ReactNode } from 'react';

/** false in a screen's first render, and true from the interruptible render that follows it. */
export function useIsContentReady(): boolean {
  return useDeferredValue(true, false);
}

/** Mounts children after the first frame, so the rest of a screen shows sooner. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useIsContentReady() ? children : null;
}
