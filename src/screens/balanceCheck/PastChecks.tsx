import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustmentRow } from '../../components/domain/AdjustmentRow';
import { PremiumNotice } from '../../components/domain/PremiumNotice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { PagedListCard } from '../../components/primitives/PagedListCard';
import { useVisibleHistory } from '../../hooks/reserves/useVisibleHistory';
import type { Adjustment } from '../../modules/records/types';

export function PastChecks({ checks }: { checks: readonly Adjustment[] }): ReactElement {
  const { t } = useTranslation();
  const { visibleItems, hasHiddenItems } = useVisibleHistory(checks);
  return (
    <>
      <SectionHeader title={t('reserves.balanceCheck.past')} />
      {visibleItems.length > 0 && (
        <PagedListCard
          items={visibleItems}
          renderRow={check => <AdjustmentRow key={check.id} adjustment={check} showDate />}
        />
      )}
      {hasHiddenItems && <PremiumNotice reason="history" message={t('reserves.history.locked')} />}
    </>
  );
}
