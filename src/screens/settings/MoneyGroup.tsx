import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumRow } from '../../components/domain/PremiumRow';
import { ListRow } from '../../components/primitives/ListRow';
import { useLedger } from '../../hooks/account/useAccount';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useToday } from '../../hooks/app/useToday';
import { useSmartTaxStatus } from '../../hooks/settings/useSmartTaxStatus';
import { getCurrencyName } from '../../i18n/currencyNames';
import { SettingsGroup } from './SettingsGroup';

export function MoneyGroup(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { settings, categories } = useLedger();
  const { currency, formatMoney, formatPercent } = useNumberFormatter();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const smartTax = useSmartTaxStatus();

  return (
    <SettingsGroup title={t('settings.groups.money')}>
      <ListRow
        icon="cash-outline"
        iconColor="positive"
        title={t('settings.currency.title')}
        subtitle={t('settings.currency.summary', {
          name: getCurrencyName(currency, i18n.language),
          code: currency,
        })}
        hasChevron
        onPress={() => navigation.navigate('CurrencySettings')}
      />
      <ListRow
        icon="wallet-outline"
        iconColor="teal"
        title={t('moneyFields.openingBalance')}
        subtitle={t('settings.openingBalance.summary', {
          amount: formatMoney(settings.openingBalanceMinor),
          date: formatDate(settings.onboardingDate ?? today, 'short'),
        })}
        hasChevron
        onPress={() => navigation.navigate('OpeningBalance')}
      />
      <ListRow
        icon="business-outline"
        iconColor="tax"
        title={t('moneyFields.taxRate')}
        subtitle={t(
          smartTax.state === 'active' ? 'settings.tax.replacedSummary' : 'settings.tax.summary',
          { rate: formatPercent(settings.taxRateBps) },
        )}
        hasChevron
        onPress={() => navigation.navigate('TaxSettings')}
      />
      <PremiumRow
        feature="smartTax"
        icon="sparkles-outline"
        iconColor="tax"
        title={t('settings.smartTax.title')}
        subtitle={t(`settings.smartTax.summary.${smartTax.state}`, {
          rate: formatPercent(smartTax.rateBps),
          currency,
        })}
        onPress={() => navigation.navigate('SmartTax')}
      />
      <ListRow
        icon="umbrella-outline"
        iconColor="emergency"
        title={t('settings.emergency.title')}
        subtitle={
          settings.emergencyGoalMinor === null
            ? t('settings.emergency.noGoal')
            : t('settings.emergency.summary', {
                goal: formatMoney(settings.emergencyGoalMinor, { omitZeroFraction: true }),
                share: formatPercent(settings.emergencyShareBps),
              })
        }
        hasChevron
        onPress={() => navigation.navigate('EmergencySettings')}
      />
      <ListRow
        icon="pricetags-outline"
        title={t('settings.categories.title')}
        subtitle={t('settings.categories.summary', { count: categories.length })}
        hasChevron
        onPress={() => navigation.navigate('Categories')}
      />
    </SettingsGroup>
  );
}
