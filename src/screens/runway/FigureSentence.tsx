import type { ReactElement } from 'react';
import { AppText } from '../../components/primitives/AppText';
import { Icon } from '../../components/primitives/Icon';
import { Touchable } from '../../components/primitives/Touchable';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import type { Breakdown } from '../../modules/breakdown/types';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import type { TextVariant } from '../../theme/typography';

interface FigureSentenceProps {
  text: string;
  breakdown: Breakdown;
  variant?: TextVariant;
  color?: ColorName;
}

/** A sentence that opens the breakdown of the figure it states. */
export function FigureSentence({
  text,
  breakdown,
  variant = 'detail',
  color = 'foregroundSecondary',
}: FigureSentenceProps): ReactElement {
  const { tw } = useTheme();
  const showBreakdown = useShowBreakdown();
  return (
    <Touchable
      aria-label={text}
      onPress={() => showBreakdown(breakdown)}
      style={tw`flex-row items-center gap-2`}
    >
      <AppText variant={variant} color={color} style={tw`flex-1`}>
        {text}
      </AppText>
      <Icon name="chevron-forward" color="foregroundMuted" size={16} />
    </Touchable>
  );
}
