import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hoursTextSchema } from '../../modules/forms/fieldSchemas';
import { findStream } from '../../modules/ledger/lookups';
import { calculateHourlyAmount } from '../../modules/money/rounding';
import { useAccount } from '../account/useAccount';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { changeEntryValue } from './changeEntryValue';
import type { EntryForm } from './useEntryForm';

export interface HourlyProduct {
  amountText: string;
  /** "3.5 h × $40.00 = $140.00" */
  caption: string;
}

interface HourlyPayment {
  hasHoursField: boolean;
  /** The hours times the stream's rate; null without either. */
  product: HourlyProduct | null;
  changeHours(text: string): void;
  changeStream(streamId: string | null): void;
}

/** Keeps the amount in step with the hours and the stream's rate. A typed amount overrides it. */
export function useHourlyPayment(form: EntryForm): HourlyPayment {
  const { control, getValues } = form;
  const { t } = useTranslation();
  const { store } = useAccount();
  const { currency, formatMoney, formatAmountInput, formatHundredths } = useNumberFormatter();
  const [type, hours, streamId] = useWatch({
    control,
    name: ['type', 'hours', 'streamId'],
  });

  function getHourlyRate(id: string | null): number | null {
    return findStream(store.getLedger(), id)?.hourlyRateMinor ?? null;
  }

  function calculateProduct(hoursText: string, id: string | null): HourlyProduct | null {
    const hoursHundredths = hoursTextSchema.safeParse(hoursText).data;
    const rateMinor = getHourlyRate(id);
    if (hoursHundredths === undefined || rateMinor === null) return null;
    const amountMinor = calculateHourlyAmount(hoursHundredths, rateMinor, currency);
    return {
      amountText: formatAmountInput(amountMinor),
      caption: t('entry.hourlyAmount', {
        hours: formatHundredths(hoursHundredths),
        rate: formatMoney(rateMinor),
        amount: formatMoney(amountMinor),
      }),
    };
  }

  const product = calculateProduct(hours, streamId);
  const isAmountCalculated = (): boolean => product?.amountText === getValues('amount');

  return {
    hasHoursField: type === 'payment' && (hours !== '' || getHourlyRate(streamId) !== null),
    product,
    changeHours(text) {
      changeEntryValue(form, 'hours', text);
      const nextProduct = calculateProduct(text, streamId);
      // Typing "30" passes through "3", whose amount must not stay behind.
      if (nextProduct || isAmountCalculated())
        changeEntryValue(form, 'amount', nextProduct?.amountText ?? '');
    },
    changeStream(id) {
      changeEntryValue(form, 'streamId', id);
      const nextProduct = calculateProduct(getValues('hours'), id);
      if (nextProduct && isAmountCalculated())
        changeEntryValue(form, 'amount', nextProduct.amountText);
      if (getHourlyRate(id) === null) changeEntryValue(form, 'hours', '');
    },
  };
}
