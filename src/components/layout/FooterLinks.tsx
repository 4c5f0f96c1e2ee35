import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';

interface FooterLinksProps {
  caption: string;
  links: readonly { label: string; onPress: () => void; disabled?: boolean }[];
}

/** A footer is pinned, so its small print is capped to leave room for the content. */
const MAX_FONT_SCALE = 1.4;

/** The small print and centred links below a footer's button. */
export function FooterLinks({ caption, links }: FooterLinksProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`-mb-2`}>
      <AppText
        variant="caption"
        color="foregroundMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={tw`text-center`}
      >
        {caption}
      </AppText>
      <View style={tw`flex-row flex-wrap justify-center gap-x-5`}>
        {links.map(({ label, ...touchableProps }) => (
          <Touchable key={label} style={tw`items-center justify-center`} {...touchableProps}>
            <AppText variant="link" color="brandText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
