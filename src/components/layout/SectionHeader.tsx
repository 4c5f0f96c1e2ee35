import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { TextLink } from '../primitives/TextLink';

interface SectionHeaderProps {
  title: string;
  variant?: 'heading' | 'overline';
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeader({
  title,
  variant = 'heading',
  action,
}: SectionHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`mt-1.5 flex-row flex-wrap items-center justify-between gap-x-3`}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'foregroundMuted' : 'foreground'}
        style={tw`shrink`}
      >
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}
