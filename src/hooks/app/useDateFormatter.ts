import { createContext } from 'react';
import type { DateFormatter } from '../../i18n/dateFormatter';
import { useRequiredContext } from './useRequiredContext';

export const DateFormatterContext = createContext<DateFormatter | null>(null);

export function useDateFormatter(): DateFormatter {
  return useRequiredContext(DateFormatterContext, 'DateFormatterContext');
}
