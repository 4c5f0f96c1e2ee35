import type { ReactNode } from 'react';
import { useTrailingValue } from '../../hooks/app/useTrailingValue';

interface DeferredContentProps {
  /** Shown until `children` are mounted. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in a background render, after the rest of the screen is shown. */
export function DeferredContent({ fallback = null, children }: DeferredContentProps): ReactNode {
  const isMounted = useTrailingValue(true, false);
  return isMounted ? children : fallback;
}
