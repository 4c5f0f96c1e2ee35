import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, after the rest of the screen is shown. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
