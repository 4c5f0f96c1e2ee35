import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';

export interface LabelledValue {
  label: string;
  value: string;
  /** Draws a legend dot before the label. */
  dotColor?: ColorName;
  valueColor?: ColorName;
  onPress?: () => void;
}

/** Small labelled figures side by side. They wrap when they do not fit. */
export function FigureRow({ figures }: { figures: readonly LabelledValue[] }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
      {figures.map(({ label, value, dotColor, valueColor, onPress }) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={t('common.labelledValue', { label, value })}
            onPress={onPress}
            style={tw`min-h-11 max-w-full justify-center gap-0.5`}
          >
            <View style={tw`flex-row items-center gap-1.5`}>
              {dotColor && <View style={tw`h-2 w-2 rounded-full bg-${dotColor}`} />}
              <AppText variant="caption" color="foregroundMuted" style={tw`shrink`}>
                {label}
              </AppText>
            </View>
            <AppText variant="row" color={valueColor}>
              {value}
            </AppText>
          </Container>
        );
      })}
    </View>
  );
}
