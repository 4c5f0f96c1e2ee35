import { createContext } from 'react';
import type { Breakdown } from '../../modules/breakdown/types';
import { useRequiredContext } from '../app/useRequiredContext';

type ShowBreakdown = (breakdown: Breakdown) => void;

export const BreakdownContext = createContext<ShowBreakdown | null>(null);

/** Returns the function that opens a figure's arithmetic in the sheet. */
export function useShowBreakdown(): ShowBreakdown {
  return useRequiredContext(BreakdownContext, 'BreakdownContext');
}
