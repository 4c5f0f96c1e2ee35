import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';
import { useIsLargeText } from './useIsLargeText';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'brandText' },
  warning: { icon: 'warning-outline', color: 'tax' },
  error: { icon: 'alert-circle-outline', color: 'negative' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A longer message takes the whole width, with its action below it. */
const MAX_INLINE_MESSAGE_LENGTH = 70;

/** An inline message. An error is announced to screen readers. */
export function Notice({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
}: NoticeProps): ReactElement {
  const { tw } = useTheme();
  const { color } = TONES[tone];
  const isLargeText = useIsLargeText();
  const isActionBelow = isLargeText || message.length > MAX_INLINE_MESSAGE_LENGTH;
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      style={tw`${isLargeText ? 'gap-1' : 'flex-row items-center gap-2.5'} rounded-control border border-${color}/25 bg-controlBackground p-3`}
    >
      <View style={tw`absolute inset-0 rounded-control bg-${color}/5`} />
      <Icon name={icon} color={color} size={18} />
      <View
        style={tw.style(
          'flex-row flex-wrap items-center gap-x-3 gap-y-2',
          !isLargeText && 'flex-1',
        )}
      >
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          variant="detail"
          color="foregroundSecondary"
          style={tw`shrink grow ${isActionBelow ? 'w-full' : 'basis-36'}`}
        >
          {message}
        </AppText>
        {action && <TextLink {...action} />}
      </View>
    </View>
  );
}
