import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';

interface ChartCardProps {
  title: string;
  /** Sits beside the title, or below it when both do not fit. */
  control?: ReactNode;
  children: ReactNode;
}

/** The title takes nearly all the spare width, so a growing control fills only a line of its own. */
const TITLE_STYLE = { flexGrow: 100 };

export function ChartCard({ title, control, children }: ChartCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2`}>
        <AppText role="heading" variant="heading" style={[tw`shrink`, TITLE_STYLE]}>
          {title}
        </AppText>
        {control}
      </View>
      {children}
    </Card>
  );
}
