import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import type { DayMark } from '../../modules/calendar/calendarMonth';
import { useTheme } from '../../theme/theme';

const SHAPE_CLASSES = {
  payday: 'h-2.5 w-2.5 rounded-full border-2 border-positive',
  spending: 'h-1.25 w-1.25 rounded-full bg-foregroundMuted',
  bill: 'h-1 w-2.5 rounded-full bg-bill',
  adjustment: 'h-1.5 w-1.5 border border-brandText',
};

/** Each mark has its own shape, so that colour is never the only signal. */
export function DayMarkIcon({ mark }: { mark: DayMark }): ReactElement {
  const { tw } = useTheme();
  if (mark === 'expected') return <Icon name="hourglass" color="teal" size={10} />;
  if (mark === 'late') return <Icon name="alert-circle" color="orange" size={10} />;
  return <View style={tw.style(SHAPE_CLASSES[mark])} />;
}
