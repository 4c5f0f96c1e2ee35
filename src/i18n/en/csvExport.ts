export const csvExport = {
  title: 'Export your history',
  subtitle: 'Everything, as a spreadsheet (CSV)',
  preparing: 'Preparing your file',
  failure: {
    title: 'The export did not finish',
    message:
      'Your records are unchanged. If your phone is out of storage, free some space and try again.',
  },
  yes: 'Yes',
  columns: {
    date: 'Date',
    type: 'Type',
    amount: 'Amount',
    currency: 'Currency',
    stream: 'Stream',
    category: 'Category',
    note: 'Note',
    hours: 'Hours',
    tax: 'Tax set-aside',
    emergency: 'Emergency fund',
    alreadyInBalance: 'Already in balance',
  },
  types: {
    payment: 'Payment',
    expense: 'Expense',
    openingBalance: 'Opening balance',
    taxRelease: 'Tax paid',
    emergencyRelease: 'Emergency fund used',
    balanceAdjustment: 'Balance check',
    taxAdjustment: 'Tax set-aside adjusted',
    emergencyAdjustment: 'Emergency fund adjusted',
  },
};
