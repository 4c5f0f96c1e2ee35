import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { getTitleBasis } from './getTitleBasis';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';
import { useIsLargeText } from './useIsLargeText';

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
  /** Replaces the chevron's glyph in a row that leads elsewhere, such as out of the app. */
  chevronIcon?: IconName;
  /** Leaves a chevron's width empty, so that the value lines up with those of rows that have one. */
  hasChevronSpace?: boolean;
  onPress?: () => void;
}

const TITLE_LINE_COUNT = 3;
/** The points of the window's width that each part takes from the text. */
const PART_WIDTHS = { padding: 74, icon: 42, control: 56, chevron: 26 };
/** A longer value, such as an amount in millions, leaves no room for a subtitle beside it. */
const MAX_INLINE_VALUE_LENGTH = 14;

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
  chevronIcon = 'chevron-forward',
  hasChevronSpace = hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  const hasIcon = icon !== undefined && !isLargeText;
  const reservedWidth =
    PART_WIDTHS.padding +
    (hasIcon ? PART_WIDTHS.icon : 0) +
    (control ? PART_WIDTHS.control : 0) +
    (hasChevronSpace ? PART_WIDTHS.chevron : 0);
  // Large text gets twice the lines, so that it shows about as many words.
  const lineCountFactor = isLargeText ? 2 : 1;
  const isSubtitleBelow = isCompact || (value ?? '').length > MAX_INLINE_VALUE_LENGTH;
  // A value with its caption is too wide to share a line with most titles, so it never does.
  const hasValueLine = isSubtitleBelow && value !== undefined && valueCaption !== undefined;
  // Large text shares a line with the value only if the whole title fits.
  const titleBasis = isLargeText ? 'auto' : getTitleBasis(title, fontScale, isSubtitleBelow);
  const titleWidth = hasValueLine ? '100%' : titleBasis;
  const subtitleText = subtitle ? (
    <AppText
      variant="caption"
      color="foregroundMuted"
      numberOfLines={subtitleLineCount && subtitleLineCount * lineCountFactor}
      reservedWidth={reservedWidth}
    >
      {subtitle}
    </AppText>
  ) : null;
  const contentStyle = tw.style(
    'min-h-15 flex-1 flex-row items-center py-2.5 pl-4',
    isCompact ? 'gap-2.5' : 'gap-3',
    control ? 'pr-1' : 'pr-4',
  );
  const content = (
    <>
      {hasIcon && <IconBadge name={icon} color={iconColor} />}
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2.5`}>
          <View style={[tw`shrink grow`, { flexBasis: titleWidth }]}>
            <AppText
              variant={isCompact ? 'label' : 'row'}
              color={titleColor}
              numberOfLines={TITLE_LINE_COUNT * lineCountFactor}
              reservedWidth={reservedWidth}
            >
              {title}
            </AppText>
            {!isSubtitleBelow && subtitleText}
          </View>
          {value !== undefined && (
            <View
              style={tw`shrink ${hasValueLine ? 'flex-row flex-wrap items-baseline gap-x-1.5' : 'ml-auto items-end'}`}
            >
              <AppText
                variant={isCompact ? 'label' : 'amount'}
                color={valueColor}
                reservedWidth={reservedWidth}
              >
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
        {isSubtitleBelow && subtitleText}
      </View>
      {hasChevronSpace && (
        <View style={tw`w-4`}>
          {hasChevron && <Icon name={chevronIcon} color="foregroundMuted" size={16} />}
        </View>
      )}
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
