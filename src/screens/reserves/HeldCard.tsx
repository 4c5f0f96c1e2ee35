import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroAmount } from '../../components/domain/HeroAmount';
import { HeroCard } from '../../components/domain/HeroCard';
import { AppText } from '../../components/primitives/AppText';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import type { Figure } from '../../modules/breakdown/types';
import type { ReserveKind } from '../../modules/records/types';

interface HeldCardProps {
  kind: ReserveKind;
  held: Figure;
  caption: string;
  children?: ReactNode;
}

export function HeldCard({ kind, held, caption, children }: HeldCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  return (
    <HeroCard
      label={t(`reserves.${kind}.held`)}
      figure={<HeroAmount amountMinor={held.result} color={kind} />}
      figureText={formatMoney(held.result)}
      onShowBreakdown={() => showBreakdown(held)}
    >
      <AppText variant="detail" color="foregroundMuted">
        {caption}
      </AppText>
      {children}
    </HeroCard>
  );
}
