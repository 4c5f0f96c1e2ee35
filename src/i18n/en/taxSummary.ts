export const taxSummary = {
  title: 'Tax-year summary',
  currentYear: '{{year}} so far',
  previousYear: 'Previous tax year',
  nextYear: 'Next tax year',
  income: 'Income',
  spending: 'Spending',
  leftOver: 'Left over, before tax',
  taxReserved: 'Put aside for tax',
  taxPaid: 'Tax paid',
  byStream: 'Income by stream',
  byCategory: 'Spending by category',
  noStream: 'No stream',
  startMonth: {
    title: 'Your tax year',
    row: 'Year starts in',
    hint: 'This only changes how the summary groups your months.',
  },
  empty: {
    title: 'Nothing in this tax year',
    message: 'The payments, expenses and tax you log for these months add up here.',
  },
  locked: {
    title: 'Your tax year on one page',
    message:
      'Premium adds up your income by stream, your spending by category, and the tax you put aside and paid.',
  },
};
