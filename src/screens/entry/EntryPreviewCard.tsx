import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AllocationSummary } from '../../components/domain/AllocationSummary';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { Divider } from '../../components/primitives/Divider';
import { Touchable } from '../../components/primitives/Touchable';
import { useAccountState } from '../../hooks/account/useAccount';
import { useIsPremium } from '../../hooks/account/usePlan';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import type { EntryForm } from '../../hooks/entry/useEntryForm';
import { useEntryPreview } from '../../hooks/entry/useEntryPreview';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { useTheme } from '../../theme/theme';

interface EntryPreviewCardProps {
  id: string;
  form: EntryForm;
  isNew: boolean;
}

/** How a payment divides, and Safe to Spend after saving. */
export function EntryPreviewCard({ id, form, isNew }: EntryPreviewCardProps): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const preview = useEntryPreview(id, form);
  const isPremium = useIsPremium();
  const isSmartTaxOn = useAccountState(({ ledger }) => ledger.settings.smartTax) && isPremium;
  if (!preview) return null;

  const { allocation, safeToSpend, isProvisional } = preview;
  const label = t('entry.safeToSpendAfter');
  const value = formatMoney(safeToSpend.result);
  return (
    <Card style={tw`py-1`}>
      {allocation && (
        <View style={tw`gap-2 pt-3`}>
          <AppText variant="row">{t('entry.allocationTitle')}</AppText>
          <AllocationSummary
            takeHomeMinor={allocation.takeHome.result}
            allocation={allocation}
            onPress={() => showBreakdown(allocation.takeHome)}
          />
          {isNew && isSmartTaxOn && allocation.taxRateSource === 'manual' && (
            <AppText variant="caption" color="foregroundMuted">
              {t('entry.smartTaxFallback')}
            </AppText>
          )}
          <Divider />
        </View>
      )}
      <Touchable
        aria-label={t('common.labelledValue', { label, value })}
        onPress={() => showBreakdown(safeToSpend)}
        style={tw`flex-row flex-wrap content-center items-center justify-between gap-x-3 py-2`}
      >
        <AppText variant="detail" color="foregroundMuted" style={tw`shrink grow basis-24`}>
          {label}
        </AppText>
        <AppText
          variant="row"
          color={safeToSpend.result < 0 ? 'negative' : 'foreground'}
          style={tw`ml-auto`}
        >
          {value}
        </AppText>
      </Touchable>
      {isProvisional && (
        <AppText variant="caption" color="foregroundMuted" style={tw`mb-2`}>
          {t('entry.alreadyInBalance.previewCaption')}
        </AppText>
      )}
    </Card>
  );
}
