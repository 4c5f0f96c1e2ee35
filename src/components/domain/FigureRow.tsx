import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import { useIsCompact } from '../primitives/useIsCompact';
import { useIsLargeText } from '../primitives/useIsLargeText';

export interface LabelledValue {
  label: string;
  value: string;
  /** Draws a legend dot before the label. */
  dotColor?: ColorName;
  valueColor?: ColorName;
  onPress?: () => void;
}

/** Between the heights of one line of figures and of two, in points at the normal text size. */
const MAX_LINE_HEIGHT = 66;
/** In a list, a label wraps beside its value until less than this width, in points, is left for it. */
const MIN_LABEL_WIDTH = 84;
/** A label of this length is no wider than `MIN_LABEL_WIDTH`. */
const MAX_UNWRAPPED_LABEL_LENGTH = 11;

/** Small labelled figures side by side, or one to a line once they have not fitted. */
export function FigureRow({ figures }: { figures: readonly LabelledValue[] }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const isLargeText = useIsLargeText();
  // It stays stacked, so that the card keeps its height while a chart's selection moves.
  const [isStacked, setIsStacked] = useState(false);
  const isDense = isCompact && !isStacked;
  const hasDotColumn = isStacked && figures.some(({ dotColor }) => dotColor);

  function detectWrapping({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > MAX_LINE_HEIGHT * Math.max(1, fontScale)) setIsStacked(true);
  }

  return (
    <View onLayout={detectWrapping} style={tw`flex-row flex-wrap justify-between gap-x-2`}>
      {figures.map(({ label, value, dotColor, valueColor, onPress }) => {
        const Container = onPress ? Touchable : View;
        const canWrapLabel = !isLargeText && label.length > MAX_UNWRAPPED_LABEL_LENGTH;
        const labelBasis = canWrapLabel ? MIN_LABEL_WIDTH * fontScale : 'auto';
        return (
          <Container
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={t('common.labelledValue', { label, value })}
            onPress={onPress}
            style={tw.style(
              'min-h-11 max-w-full',
              isStacked
                ? 'w-full flex-row flex-wrap content-center items-center justify-between gap-x-3 py-1'
                : 'justify-center gap-0.5',
            )}
          >
            <View
              style={[
                tw`max-w-full flex-row items-center ${isDense ? 'gap-1' : 'gap-1.5'}`,
                isStacked && { flexGrow: 1, flexBasis: labelBasis },
              ]}
            >
              {(dotColor || hasDotColumn) && (
                <View style={tw`h-2 w-2 rounded-full bg-${dotColor ?? 'transparent'}`} />
              )}
              <AppText variant="caption" color="foregroundMuted" style={tw`shrink`}>
                {label}
              </AppText>
            </View>
            <AppText
              variant={isDense ? 'link' : 'row'}
              color={valueColor}
              style={isStacked && tw`ml-auto`}
            >
              {value}
            </AppText>
          </Container>
        );
      })}
    </View>
  );
}
