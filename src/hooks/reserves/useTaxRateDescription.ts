import { useTranslation } from 'react-i18next';
import { resolveTaxRate } from '../../modules/reserves/taxRate';
import { useLedger } from '../account/useAccount';
import { useTaxContext } from '../account/usePlan';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';

/** The rate of a payment made today and its source, then a line for any streams that override it. */
export function useTaxRateDescription(): string {
  const { t } = useTranslation();
  const ledger = useLedger();
  const taxContext = useTaxContext();
  const subject = { date: useToday(), streamId: null };
  const { formatPercent } = useNumberFormatter();

  const { taxRateSource, taxRateBps } = resolveTaxRate(ledger, subject, taxContext);
  const isSmartTaxOn = taxContext.isPremium && ledger.settings.smartTax;
  const manualSource = isSmartTaxOn ? 'smartFallback' : 'manual';
  const source = taxRateSource === 'smart' ? 'smart' : manualSource;
  const rateText = t(`reserves.tax.rateSources.${source}`, { rate: formatPercent(taxRateBps) });
  const count = ledger.streams.filter(
    stream => !stream.isArchived && stream.taxRateBps !== null,
  ).length;
  return count > 0 ? `${rateText}\n${t('reserves.tax.streamRates', { count })}` : rateText;
}
