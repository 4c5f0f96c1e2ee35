export const entry = {
  type: 'Entry type',
  types: { expense: 'Expense', payment: 'Payment' },
  uncategorised: 'Uncategorised',
  defaultCategories: {
    'eating-out': 'Eating out',
    groceries: 'Groceries',
    health: 'Health',
    housing: 'Housing',
    leisure: 'Leisure',
    transport: 'Transport',
    utilities: 'Utilities',
    work: 'Work',
  },
  category: 'Category',
  newCategory: 'New category',
  stream: 'Stream',
  newStream: 'New stream',
  hours: 'Hours',
  hourlyAmount: '{{hours}} h × {{rate}} = {{amount}}',
  noTax: 'No tax on this one',
  noTaxHint: 'A gift, a loan, or tax already withheld.',
  allocationTitle: 'Where it goes',
  safeToSpendAfter: 'Safe to Spend after this',
  smartTaxFallback: 'Smart Tax has no rate for this currency and date, so your own rate applies.',
  hiddenNotice:
    'The free plan hides entries older than 90 days. This one will be saved and counted, but not listed.',
  billNotice:
    'This expense pays {{name}}. If you delete it or make it a payment, that bill is unpaid again.',
  save: { expense: 'Save expense', payment: 'Save payment' },
  saveAndAdd: 'Save and add another',
  saved: { expense: 'Expense of {{amount}} saved', payment: 'Payment of {{amount}} saved' },
  savedHidden: 'Saved and counted. It is older than 90 days, so it is hidden.',
  deleteName: '{{title}}, {{amount}}',
  deleteMessage: {
    expense: 'This expense from {{date}} will be removed from your figures.',
    payment:
      'This payment from {{date}}, and what it put aside, will be removed from your figures.',
    billPayment: 'This expense from {{date}} will be removed, and its bill will be unpaid again.',
  },
  alreadyInBalance: {
    title: 'Already in your balance?',
    message:
      'This may be from before you last told us your balance. If that figure already included it, your balance stays as it is.',
    previewCaption: 'This assumes it is not already in your balance. We ask when you save.',
    yes: 'Yes, leave my balance',
    no: 'No, change my balance',
  },
};
