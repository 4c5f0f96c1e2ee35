import type { ReactElement } from 'react';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';
import type { RecordStyle } from '../../theme/recordStyles';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { getTitleBasis } from '../primitives/getTitleBasis';
import { IconBadge } from '../primitives/IconBadge';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../primitives/useIsLargeText';

interface ProportionRowProps extends RecordStyle {
  title: string;
  value: string;
  caption?: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  /** The position of a mark on the bar, from 0 to 1. */
  referenceFraction?: number;
  onPress: () => void;
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** A named amount with a horizontal bar. */
export function ProportionRow({
  icon,
  iconColor,
  title,
  value,
  caption,
  fraction,
  referenceFraction,
  onPress,
}: ProportionRowProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => onPress()} style={tw`flex-row items-center gap-3 py-1`}>
      {!isLargeText && <IconBadge name={icon} color={iconColor} />}
      <View style={tw`flex-1 gap-1.5`}>
        <View style={tw`flex-row flex-wrap items-end gap-x-3`}>
          <AppText
            variant="row"
            numberOfLines={isLargeText ? 4 : 3}
            style={[
              tw`shrink grow`,
              { flexBasis: isLargeText ? 'auto' : getTitleBasis(title, fontScale, true) },
            ]}
          >
            {title}
          </AppText>
          <AppText variant="amount" style={tw`ml-auto`}>
            {value}
          </AppText>
        </View>
        <View style={tw`h-1.5 justify-center rounded-full bg-outline`}>
          <View
            style={[
              tw`h-1.5 rounded-full bg-${iconColor}`,
              fraction > 0 && tw`min-w-1.5`,
              { width: toPercentage(fraction) },
            ]}
          />
          {referenceFraction !== undefined && (
            <View
              style={[
                tw`absolute -ml-px h-3 w-0.5 rounded-full bg-foreground`,
                { left: toPercentage(referenceFraction) },
              ]}
            />
          )}
        </View>
        {caption ? (
          <AppText variant="caption" color="foregroundMuted">
            {caption}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}
