import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/primitives/Card';
import { useTheme } from '../../theme/theme';

/** In a narrower window, seven 44-point days do not fit inside the screen's padding. */
const MIN_INSET_WIDTH = 360;

/** The card around the month grid. It runs edge to edge in a narrow window. */
export function MonthCard({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <Card
      style={tw.style(
        'overflow-hidden px-1 py-3',
        width < MIN_INSET_WIDTH && '-mx-5 rounded-none border-l-0 border-r-0',
      )}
    >
      {children}
    </Card>
  );
}
