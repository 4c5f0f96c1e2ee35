import { useMemo } from 'react';
import type { Figure } from '../../modules/breakdown/types';
import {
  calculateSustainableSalary,
  type InsufficientHistory,
  type SustainableSalary,
} from '../../modules/forecast/sustainableSalary';
import { useLedger } from '../account/useAccount';
import { useToday } from '../app/useToday';

export function useSustainableSalary(safeToSpend: Figure): SustainableSalary | InsufficientHistory {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(
    () => calculateSustainableSalary(ledger, today, safeToSpend),
    [ledger, today, safeToSpend],
  );
}
