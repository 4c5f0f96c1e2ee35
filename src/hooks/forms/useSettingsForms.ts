/** The forms that onboarding and Settings share. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { taxRateTextSchema } from '../../modules/forms/fieldSchemas';
import {
  createBalanceSchema,
  createEmergencySchema,
  type BalanceValues,
  type EmergencySettings,
  type EmergencyValues,
} from '../../modules/forms/settingsSchemas';
import { useNumberFormatter } from '../app/useNumberFormatter';

export type BalanceForm = UseFormReturn<BalanceValues, unknown, { balanceMinor: number }>;
export type TaxRateForm = UseFormReturn<{ taxRate: string }, unknown, { taxRate: number }>;
export type EmergencyForm = UseFormReturn<EmergencyValues, unknown, EmergencySettings>;

const taxRateFormSchema = z.object({ taxRate: taxRateTextSchema });

export function useBalanceForm(balanceMinor: number): BalanceForm {
  const { currency, formatAmountInput } = useNumberFormatter();
  return useForm({
    resolver: zodResolver(createBalanceSchema(currency)),
    defaultValues: {
      amount: balanceMinor === 0 ? '' : formatAmountInput(balanceMinor),
      isOverdrawn: balanceMinor < 0,
    },
  });
}

export function useTaxRateForm(taxRateBps: number): TaxRateForm {
  const { formatHundredths } = useNumberFormatter();
  return useForm({
    resolver: zodResolver(taxRateFormSchema),
    defaultValues: { taxRate: formatHundredths(taxRateBps) },
  });
}

export function useEmergencyForm({
  emergencyGoalMinor,
  emergencyShareBps,
}: EmergencySettings): EmergencyForm {
  const { currency, formatAmountInput, formatHundredths } = useNumberFormatter();
  return useForm({
    resolver: zodResolver(createEmergencySchema(currency)),
    defaultValues: {
      goal: emergencyGoalMinor === null ? '' : formatAmountInput(emergencyGoalMinor),
      share: formatHundredths(emergencyShareBps),
    },
  });
}
