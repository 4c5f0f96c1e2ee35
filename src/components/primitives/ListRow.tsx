import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  titleColor?: ColorName;
  /** A string, or nested `AppText` elements. */
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  icon?: IconName;
  iconColor?: ColorName;
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  /** Decoration inside the row's touch target, such as a badge. */
  accessory?: ReactNode;
  /** A separate control after the row's touch target, such as a switch. */
  control?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

const MIN_TITLE_WIDTH = 84;
const AVERAGE_LETTER_WIDTH = 8.4;

/** The value moves below the title when less than this width, in points, is left for the title. */
function estimateTitleWidth(title: string): number {
  const wordWidths = title.split(' ').map(word => word.length * AVERAGE_LETTER_WIDTH);
  return Math.max(MIN_TITLE_WIDTH, ...wordWidths);
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  icon,
  iconColor = 'brandText',
  value,
  valueColor,
  valueCaption,
  accessory,
  control,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const contentStyle = tw.style(
    'min-h-15 flex-1 flex-row items-center gap-3 py-2.5 pl-4',
    control ? 'pr-1' : 'pr-4',
  );
  const content = (
    <>
      {icon && <IconBadge name={icon} color={iconColor} />}
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-3`}>
        <View style={[tw`shrink grow`, { flexBasis: estimateTitleWidth(title) * fontScale }]}>
          <AppText variant="row" color={titleColor} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="foregroundMuted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value !== undefined && (
          <View style={tw`shrink items-end`}>
            <AppText variant="amount" color={valueColor}>
              {value}
            </AppText>
            {valueCaption ? (
              <AppText variant="caption" color="foregroundMuted">
                {valueCaption}
              </AppText>
            ) : null}
          </View>
        )}
        {accessory}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="foregroundMuted" size={16} />}
    </>
  );
  return (
    <View style={tw`flex-row items-center`}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {control ? <View style={tw`pr-2`}>{control}</View> : null}
    </View>
  );
}
