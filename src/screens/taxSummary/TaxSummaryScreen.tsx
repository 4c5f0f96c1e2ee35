import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/domain/Disclaimer';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { usePlanLimits } from '../../hooks/account/usePlan';
import { TaxYearReport } from './TaxYearReport';

export function TaxSummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUseFeature } = usePlanLimits();
  return (
    <ScrollScreen header={<StackHeader title={t('taxSummary.title')} />}>
      {canUseFeature('taxSummary') ? (
        <TaxYearReport />
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('taxSummary.locked.title')}
          message={t('taxSummary.locked.message')}
        >
          <Button
            label={t('common.seePremium')}
            onPress={() => navigation.navigate('Paywall', { reason: 'taxSummary' })}
          />
        </EmptyState>
      )}
      <Disclaimer />
    </ScrollScreen>
  );
}
