export const quickActions = {
  expense: 'Add expense',
  payment: 'Log payment',
};
