import type { TFunction } from 'i18next';
import type { EmergencyFundFigures } from '../modules/figures/emergencyFund';

export function describeMonthsToGo(
  { isFunded, isTooEarlyToEstimate, monthsToGo }: EmergencyFundFigures,
  t: TFunction,
): string {
  if (isFunded) return t('home.emergency.funded');
  if (isTooEarlyToEstimate) return t('home.emergency.tooEarly');
  return monthsToGo.result === null
    ? t('home.emergency.monthsUnknown')
    : t('home.emergency.monthsToGo', { count: monthsToGo.result });
}
