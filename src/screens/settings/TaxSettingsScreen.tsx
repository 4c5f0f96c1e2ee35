import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/domain/Disclaimer';
import { TaxRateFields } from '../../components/forms/TaxRateFields';
import { FormScreen } from '../../components/layout/FormScreen';
import { AppText } from '../../components/primitives/AppText';
import { Notice } from '../../components/primitives/Notice';
import { useLedger } from '../../hooks/account/useAccount';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useTaxRateForm } from '../../hooks/forms/useSettingsForms';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useSmartTaxStatus } from '../../hooks/settings/useSmartTaxStatus';
import { countStreamTaxRates } from '../../modules/reserves/taxRate';
import type { StackScreenProps } from '../../navigation/routes';

export function TaxSettingsScreen({ navigation }: StackScreenProps<'TaxSettings'>): ReactElement {
  const { t } = useTranslation();
  const { settings, streams } = useLedger();
  const { formatPercent } = useNumberFormatter();
  const smartTax = useSmartTaxStatus();
  const form = useTaxRateForm(settings.taxRateBps);
  const saveSettings = useSaveSettings(form.formState.isDirty);
  const saveRate = form.handleSubmit(({ taxRate }) => saveSettings({ taxRateBps: taxRate }));
  const hasStreamRate = countStreamTaxRates({ streams }) > 0;

  return (
    <FormScreen title={t('moneyFields.taxRate')} saveLabel={t('common.save')} onSave={saveRate}>
      <AppText color="foregroundSecondary">{t('settings.tax.intro')}</AppText>
      {smartTax.state === 'active' && (
        <Notice
          icon="sparkles-outline"
          message={t('settings.tax.replaced', { rate: formatPercent(smartTax.rateBps) })}
          action={{
            label: t('settings.tax.change'),
            onPress: () => navigation.navigate('SmartTax'),
          }}
        />
      )}
      <TaxRateFields form={form} />
      {hasStreamRate && <Notice message={t('settings.tax.streamRates')} />}
      <Disclaimer />
    </FormScreen>
  );
}
