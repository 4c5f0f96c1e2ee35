import { createContext } from 'react';
import { useRequiredContext } from '../app/useRequiredContext';

type ShowToast = (message: string) => void;

export const TOAST_DURATION_MS = 3_500;

export const ToastContext = createContext<ShowToast | null>(null);

/** A toast confirms a change that is not visible on the current screen. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
