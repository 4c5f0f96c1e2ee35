import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../components/domain/FigureRow';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import type { SafeToSpendFigures } from '../../modules/figures/safeToSpend';
import type { ReserveKind } from '../../modules/records/types';
import { RESERVE_KEYS } from '../../modules/reserves/reserveKeys';
import { useTheme } from '../../theme/theme';

interface ReservePreviewCardProps {
  kind: ReserveKind;
  figures: SafeToSpendFigures;
  caption?: string;
}

/** The reserve and Safe to Spend as they would be after saving. */
export function ReservePreviewCard({
  kind,
  figures,
  caption,
}: ReservePreviewCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const { safeToSpend } = figures;
  const held = figures[RESERVE_KEYS[kind].heldId];
  return (
    <Card style={tw`gap-1`}>
      <AppText variant="row">{t('reserves.previewTitle')}</AppText>
      <FigureRow
        figures={[
          {
            label: t(`reserves.${kind}.held`),
            value: formatMoney(held.result),
            dotColor: kind,
            onPress: () => showBreakdown(held),
          },
          {
            label: t('home.safeToSpend'),
            value: formatMoney(safeToSpend.result),
            dotColor: 'positive',
            valueColor: safeToSpend.result < 0 ? 'negative' : undefined,
            onPress: () => showBreakdown(safeToSpend),
          },
        ]}
      />
      {caption ? (
        <AppText variant="detail" color="foregroundMuted">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}
