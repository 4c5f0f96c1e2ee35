import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BillRow } from '../../components/domain/BillRow';
import { HeroAmount } from '../../components/domain/HeroAmount';
import { HeroCard } from '../../components/domain/HeroCard';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SegmentScrollView } from '../../components/layout/SegmentScrollView';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { PagedListCard } from '../../components/primitives/PagedListCard';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useBillOverview } from '../../hooks/bills/useBillOverview';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';

const GROUP_NAMES = ['overdue', 'upcoming', 'later', 'paid'] as const;

export function BillsSegment(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const { hasBills, billsDue, groups } = useBillOverview();

  if (!hasBills) {
    return (
      <SegmentScrollView>
        <EmptyState
          icon="receipt-outline"
          color="bill"
          title={t('bills.empty.title')}
          message={t('bills.empty.message')}
        >
          <Button label={t('bills.add')} onPress={() => navigation.navigate('BillForm', {})} />
        </EmptyState>
      </SegmentScrollView>
    );
  }

  const captionKey = groups.overdue.length > 0 ? 'totalCaptionOverdue' : 'totalCaption';
  return (
    <SegmentScrollView>
      <HeroCard
        label={t('bills.total')}
        figure={<HeroAmount amountMinor={billsDue.result} />}
        figureText={formatMoney(billsDue.result)}
        onShowBreakdown={() => showBreakdown(billsDue)}
      >
        <AppText variant="detail" color="foregroundMuted">
          {t(`bills.${billsDue.result > 0 ? captionKey : 'nothingDue'}`)}
        </AppText>
      </HeroCard>
      {GROUP_NAMES.filter(name => groups[name].length > 0).map(name => (
        <Fragment key={name}>
          <SectionHeader title={t(`bills.groups.${name}`)} />
          <PagedListCard
            items={groups[name]}
            renderRow={occurrence => (
              <BillRow key={occurrence.bill.id + occurrence.month} occurrence={occurrence} />
            )}
          />
        </Fragment>
      ))}
    </SegmentScrollView>
  );
}
