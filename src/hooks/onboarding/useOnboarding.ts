import { useState } from 'react';
import { completeOnboarding } from '../../modules/actions/settings';
import type { EmergencySettings } from '../../modules/forms/settingsSchemas';
import { DEFAULT_SETTINGS } from '../../modules/records/settings';
import { useCommit } from '../account/useCommit';
import { useSignOut } from '../account/useSignOut';
import { useToday } from '../app/useToday';
import {
  useBalanceForm,
  useEmergencyForm,
  useTaxRateForm,
  type BalanceForm,
  type EmergencyForm,
  type TaxRateForm,
} from '../forms/useSettingsForms';

export const ONBOARDING_STEPS = ['currency', 'balance', 'tax', 'emergency'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

interface Onboarding {
  step: OnboardingStep;
  taxRateBps: number;
  balanceForm: BalanceForm;
  taxRateForm: TaxRateForm;
  emergencyForm: EmergencyForm;
  submitStep(): void;
  skipEmergencyGoal(): void;
  /** From the first step this offers to sign out, for an address typed by mistake. */
  goBack(): void;
}

/** The forms outlive their steps, so going back keeps what was typed. Nothing is saved until the end. */
export function useOnboarding(currency: string): Onboarding {
  const today = useToday();
  const commit = useCommit();
  const signOut = useSignOut();
  const [step, setStep] = useState<OnboardingStep>('currency');
  const [openingBalanceMinor, setOpeningBalanceMinor] = useState(
    DEFAULT_SETTINGS.openingBalanceMinor,
  );
  const [taxRateBps, setTaxRateBps] = useState(DEFAULT_SETTINGS.taxRateBps);
  const balanceForm = useBalanceForm(openingBalanceMinor);
  const taxRateForm = useTaxRateForm(taxRateBps);
  const emergencyForm = useEmergencyForm(DEFAULT_SETTINGS);

  function finishOnboarding({ emergencyGoalMinor, emergencyShareBps }: EmergencySettings): void {
    commit(() =>
      completeOnboarding({
        today,
        currency,
        openingBalanceMinor,
        taxRateBps,
        emergencyGoalMinor,
        emergencyShareBps,
      }),
    );
  }

  const submitHandlers: Record<OnboardingStep, () => void> = {
    currency: () => setStep('balance'),
    balance: balanceForm.handleSubmit(({ balanceMinor }) => {
      setOpeningBalanceMinor(balanceMinor);
      setStep('tax');
    }),
    tax: taxRateForm.handleSubmit(({ taxRate }) => {
      setTaxRateBps(taxRate);
      setStep('emergency');
    }),
    emergency: emergencyForm.handleSubmit(finishOnboarding),
  };
  const previousStep = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) - 1];

  return {
    step,
    taxRateBps,
    balanceForm,
    taxRateForm,
    emergencyForm,
    submitStep: submitHandlers[step],
    skipEmergencyGoal: () => finishOnboarding(DEFAULT_SETTINGS),
    goBack: previousStep ? () => setStep(previousStep) : signOut,
  };
}
