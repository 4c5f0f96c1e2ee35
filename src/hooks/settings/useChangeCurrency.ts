import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../modules/money/formatMoney';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useServices } from '../app/useServices';
import { useDialogs } from '../overlays/useDialogs';
import { useSaveSettings } from './useSaveSettings';

const EXAMPLE_AMOUNT_MINOR = 100_00;

/** Returns the function that asks, saves `nextCurrency` and closes the screen. */
export function useChangeCurrency(): (nextCurrency: string) => Promise<void> {
  const { t } = useTranslation();
  const [localeTag] = useServices().locale.languageTags;
  const { currency } = useNumberFormatter();
  const { confirmAction } = useDialogs();
  const saveSettings = useSaveSettings(false);

  return async nextCurrency => {
    const isConfirmed =
      nextCurrency === currency ||
      (await confirmAction({
        title: t('settings.currency.confirmTitle', { code: nextCurrency }),
        message: t('settings.currency.confirmMessage', {
          before: formatMoney(EXAMPLE_AMOUNT_MINOR, currency, localeTag),
          after: formatMoney(EXAMPLE_AMOUNT_MINOR, nextCurrency, localeTag),
        }),
        confirmLabel: t('settings.currency.confirm'),
      }));
    if (isConfirmed) saveSettings({ currency: nextCurrency });
  };
}
