import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/primitives/AppText';
import { IconButton } from '../../components/primitives/IconButton';
import { ONBOARDING_STEPS, type OnboardingStep } from '../../hooks/onboarding/useOnboarding';
import { useTheme } from '../../theme/theme';

export function StepHeader({
  step,
  onBack,
}: {
  step: OnboardingStep;
  onBack: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const progress = (
    <View style={tw`flex-row items-center gap-1`}>
      {ONBOARDING_STEPS.map((name, index) => (
        <View
          key={name}
          style={tw`h-2.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-brand' : 'bg-outline'}`}
        />
      ))}
      <AppText variant="caption" color="foregroundMuted" style={tw`ml-2`}>
        {t('onboarding.step', { step: stepIndex + 1, stepCount: ONBOARDING_STEPS.length })}
      </AppText>
    </View>
  );
  return (
    <ScreenHeader
      title={progress}
      leading={<IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
    />
  );
}
