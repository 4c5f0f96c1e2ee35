import { useTranslation } from 'react-i18next';
import { countStreamTaxRates } from '../../modules/reserves/taxRate';
import { useAccountState } from '../account/useAccount';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useSmartTaxStatus } from '../settings/useSmartTaxStatus';

const RATE_SOURCES = {
  locked: 'manual',
  off: 'manual',
  active: 'smart',
  notDownloaded: 'smartFallback',
  noRate: 'smartFallback',
} as const;

/** The rate of a payment made today and its source, then a line for any streams that override it. */
export function useTaxRateDescription(): string {
  const { t } = useTranslation();
  const { formatPercent } = useNumberFormatter();
  const { state, rateBps } = useSmartTaxStatus();
  const count = useAccountState(({ ledger }) => countStreamTaxRates(ledger));

  const rateText = t(`reserves.tax.rateSources.${RATE_SOURCES[state]}`, {
    rate: formatPercent(rateBps),
  });
  return count > 0 ? `${rateText}\n${t('reserves.tax.streamRates', { count })}` : rateText;
}
