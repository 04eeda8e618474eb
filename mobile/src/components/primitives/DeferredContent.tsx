import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  /** Shown in the first frame. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts children in an interruptible render after the first frame, so a tap is answered sooner. */
export function DeferredContent({ fallback, children }: DeferredContentProps): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
