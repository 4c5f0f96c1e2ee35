import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclaimer } from '../../components/domain/Disclaimer';
import { BalanceFields } from '../../components/forms/BalanceFields';
import { CurrencyPicker } from '../../components/forms/CurrencyPicker';
import { EmergencyFields } from '../../components/forms/EmergencyFields';
import { TaxRateFields } from '../../components/forms/TaxRateFields';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { useChangeAnnouncement } from '../../hooks/app/useAnnouncement';
import { useBackButton } from '../../hooks/app/useBackButton';
import { useOnboarding } from '../../hooks/onboarding/useOnboarding';
import { useTheme } from '../../theme/theme';
import { StepHeader } from './StepHeader';

interface OnboardingStepsProps {
  currency: string;
  onChangeCurrency: (currency: string) => void;
}

export function OnboardingSteps({
  currency,
  onChangeCurrency,
}: OnboardingStepsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const onboarding = useOnboarding(currency);
  const { step } = onboarding;
  const title = t(`onboarding.${step}.title`);
  useChangeAnnouncement(title);
  useBackButton(step === 'currency' ? undefined : onboarding.goBack);

  const header = <StepHeader step={step} onBack={onboarding.goBack} />;
  const introduction = (
    <View style={tw`mt-2 gap-2`}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText color="foregroundSecondary">{t(`onboarding.${step}.intro`)}</AppText>
    </View>
  );
  const footer =
    step === 'emergency' ? (
      <>
        <Button label={t('onboarding.finish')} onPress={onboarding.submitStep} />
        <Button
          variant="text"
          label={t('onboarding.skip')}
          onPress={onboarding.skipEmergencyGoal}
        />
      </>
    ) : (
      <Button label={t('common.continue')} onPress={onboarding.submitStep} />
    );

  if (step === 'currency') {
    return (
      <Screen>
        {header}
        <CurrencyPicker value={currency} onChange={onChangeCurrency} header={introduction} />
        <ScreenFooter>{footer}</ScreenFooter>
      </Screen>
    );
  }
  return (
    <ScrollScreen key={step} header={header} footer={footer}>
      {introduction}
      {step === 'balance' && (
        <BalanceFields label={t('moneyFields.openingBalance')} form={onboarding.balanceForm} />
      )}
      {step === 'tax' && (
        <>
          <TaxRateFields form={onboarding.taxRateForm} />
          <Disclaimer />
        </>
      )}
      {step === 'emergency' && (
        <EmergencyFields form={onboarding.emergencyForm} taxRateBps={onboarding.taxRateBps} />
      )}
    </ScrollScreen>
  );
}
