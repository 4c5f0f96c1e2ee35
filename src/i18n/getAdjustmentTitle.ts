import type { TFunction } from 'i18next';
import type { Adjustment } from '../modules/records/types';

export function getAdjustmentTitle({ target, amountMinor }: Adjustment, t: TFunction): string {
  return target === 'balance'
    ? t('reserves.adjustment.titles.balance')
    : t(`reserves.adjustment.titles.${target}.${amountMinor > 0 ? 'in' : 'out'}`);
}
