import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/domain/Disclaimer';
import { ToggleField } from '../../components/forms/ToggleField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { useCommit } from '../../hooks/account/useCommit';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useSmartTaxStatus } from '../../hooks/settings/useSmartTaxStatus';
import { updateSettings } from '../../modules/actions/settings';
import type { StackScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';

export function SmartTaxScreen({ navigation }: StackScreenProps<'SmartTax'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { currency, formatPercent } = useNumberFormatter();
  const { state, rateBps, documentedCurrency } = useSmartTaxStatus();
  const commit = useCommit();

  function setSmartTax(smartTax: boolean): void {
    if (state === 'locked') navigation.navigate('Paywall', { reason: 'smartTax' });
    else commit(ledger => updateSettings(ledger, { smartTax }));
  }

  return (
    <ScrollScreen header={<StackHeader title={t('settings.smartTax.title')} />}>
      <ToggleField
        label={t('settings.smartTax.toggle')}
        hint={t('settings.smartTax.toggleHint')}
        isOn={state !== 'locked' && state !== 'off'}
        onChange={setSmartTax}
      />
      <Card accessible style={tw`gap-1 p-5`}>
        <AppText variant="overline" color="foregroundMuted">
          {t('settings.smartTax.rateLabel')}
        </AppText>
        <AppText variant="hero" color="tax" maxFontSizeMultiplier={1.3}>
          {formatPercent(rateBps)}
        </AppText>
        <AppText color="foregroundSecondary">
          {t(`settings.smartTax.explanation.${state}`, { currency })}
        </AppText>
      </Card>
      {documentedCurrency && (
        <Card style={tw`gap-1 p-5`}>
          <AppText role="heading" variant="heading">
            {t('settings.smartTax.assumptionsTitle')}
          </AppText>
          <AppText color="foregroundSecondary">
            {t(`settings.smartTax.assumptions.${documentedCurrency}`)}
          </AppText>
        </Card>
      )}
      {state !== 'active' && (
        <Button
          variant="secondary"
          label={t('settings.smartTax.editManualRate')}
          onPress={() => navigation.navigate('TaxSettings', undefined, { pop: true })}
        />
      )}
      <Disclaimer />
    </ScrollScreen>
  );
}
