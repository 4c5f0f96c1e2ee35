import type * as en from '../en/quickActions';

export const quickActions: typeof en.quickActions = {
  expense: 'Lançar despesa',
  payment: 'Lançar recebimento',
};
