import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { useIsCompact } from '../primitives/useIsCompact';

interface ScreenHeaderProps {
  /** A string is shown as the screen's heading. */
  title: ReactNode;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A longer title, such as a stream's name, is set smaller so that it fits on two lines. */
const MAX_LARGE_TITLE_LENGTH = 24;
/** The header is pinned, so its text is capped to leave room for the content. */
const MAX_FONT_SCALE = 1.4;
/** The points of the window's width that the padding, and a button with its gap, take from the title. */
const PADDING_WIDTH = 40;
const BUTTON_WIDTH = 56;

export function ScreenHeader({
  title,
  caption,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { tw } = useTheme();
  const titleVariant = useIsCompact() && leading ? 'figure' : 'title';
  const buttonCount = [leading, trailing].filter(Boolean).length;
  return (
    <View style={tw`min-h-15 flex-row items-center gap-3 px-5 pb-3`}>
      {leading}
      <View style={tw`flex-1`}>
        {caption ? (
          <AppText variant="caption" color="foregroundMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </AppText>
        ) : null}
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : titleVariant}
            numberOfLines={2}
            reservedWidth={PADDING_WIDTH + buttonCount * BUTTON_WIDTH}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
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
