import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { TextLink } from '../primitives/TextLink';
import { Touchable } from '../primitives/Touchable';

interface HeroCardProps {
  label: string;
  figure: ReactNode;
  /** The figure as a screen reader speaks it. */
  figureText: string;
  onShowBreakdown: () => void;
  children?: ReactNode;
}

/** The link moves below the label when less than this width, in points, is left for the label. */
const MIN_LABEL_WIDTH = 110;

/** The card of a screen's dominant figure. The figure and the link both open its breakdown. */
export function HeroCard({
  label,
  figure,
  figureText,
  onShowBreakdown,
  children,
}: HeroCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={tw`gap-1 p-5`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}>
        <AppText
          role="heading"
          variant="overline"
          color="foregroundMuted"
          style={[tw`shrink grow`, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          {label}
        </AppText>
        <TextLink
          label={t('common.showBreakdown')}
          accessibilityLabel={t('common.showBreakdownFor', { figure: label })}
          onPress={onShowBreakdown}
        />
      </View>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: figureText })}
        onPress={() => onShowBreakdown()}
        style={tw`justify-center`}
      >
        {figure}
      </Touchable>
      {children}
    </Card>
  );
}
