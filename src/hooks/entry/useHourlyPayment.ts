import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hoursTextSchema } from '../../modules/forms/fieldSchemas';
import { findStream } from '../../modules/ledger/lookups';
import { calculateHourlyAmount } from '../../modules/money/rounding';
import type { EntryType } from '../../modules/records/types';
import { useAccount } from '../account/useAccount';
import { useNumberFormatter } from '../app/useNumberFormatter';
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
  changeType(type: EntryType): void;
}

/** Keeps the amount in step with the hours and the stream's rate. A typed amount overrides it. */
export function useHourlyPayment({
  control,
  getValues,
  setValue,
  getFieldState,
}: EntryForm): HourlyPayment {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { currency, formatMoney, formatAmountInput, formatHundredths } = useNumberFormatter();
  const [type, hours, streamId] = useWatch({
    control,
    name: ['type', 'hours', 'streamId'],
  });

  /** A field that shows an error is validated again, so that a correction clears it. */
  const changeValue: EntryForm['setValue'] = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });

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
      changeValue('hours', text);
      const nextProduct = calculateProduct(text, streamId);
      // Typing "30" passes through "3", whose amount must not stay behind.
      if (nextProduct || isAmountCalculated()) changeValue('amount', nextProduct?.amountText ?? '');
    },
    changeStream(id) {
      changeValue('streamId', id);
      const nextProduct = calculateProduct(getValues('hours'), id);
      if (nextProduct && isAmountCalculated()) changeValue('amount', nextProduct.amountText);
      if (getHourlyRate(id) === null) changeValue('hours', '');
    },
    changeType(nextType) {
      changeValue('type', nextType);
      if (nextType === 'expense') changeValue('hours', '');
    },
  };
}
