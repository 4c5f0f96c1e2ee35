import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { BreakdownContext } from '../../hooks/overlays/useShowBreakdown';
import type { Breakdown } from '../../modules/breakdown/types';
import { BreakdownSheet } from './BreakdownSheet';

export function BreakdownProvider({ children }: { children: ReactNode }): ReactElement {
  /** The opened breakdown, followed by those of the terms that the user went into. */
  const [stack, setStack] = useState<readonly Breakdown[]>([]);
  const current = stack.at(-1);

  const showBreakdown = useCallback((breakdown: Breakdown) => {
    Keyboard.dismiss();
    setStack([breakdown]);
  }, []);

  return (
    <BreakdownContext value={showBreakdown}>
      {children}
      {current && (
        <BreakdownSheet
          breakdown={current}
          onOpenTerm={breakdown => setStack([...stack, breakdown])}
          onBack={stack.length > 1 ? () => setStack(stack.slice(0, -1)) : undefined}
          onDismiss={() => setStack([])}
        />
      )}
    </BreakdownContext>
  );
}
