import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';

interface ScreenHeaderProps {
  /** A string is shown as the screen's heading. */
  title: ReactNode;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  caption,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-15 flex-row items-center gap-3 px-5 pb-3`}>
      {leading}
      <View style={tw`flex-1`}>
        {caption ? (
          <AppText variant="caption" color="foregroundMuted">
            {caption}
          </AppText>
        ) : null}
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {trailing ? <View style={tw`flex-row gap-2`}>{trailing}</View> : null}
    </View>
  );
}
