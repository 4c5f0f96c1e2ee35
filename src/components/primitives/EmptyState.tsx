import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The card for an empty, locked or failed state. */
export function EmptyState({
  icon,
  color = 'brandText',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`items-center gap-2 p-6`}>
      <IconBadge name={icon} color={color} size={64} />
      <AppText role="heading" variant="figure" style={tw`mt-1 text-center`}>
        {title}
      </AppText>
      <AppText color="foregroundSecondary" style={tw`text-center`}>
        {message}
      </AppText>
      {children ? <View style={tw`mt-2 gap-1 self-stretch`}>{children}</View> : null}
    </Card>
  );
}
