/** The breakdowns of the forecasts and reports. They are part of `breakdown`. */
export const reportFigures = {
  unreservedBalance: {
    title: 'Yours today',
    description: 'Your balance, less what is held for tax and emergencies.',
  },
  forecastBalance: {
    title: 'Left that day',
    description: 'What is yours today, less bills and everyday spending up to that day.',
  },
  forecastWithExpected: {
    title: 'Left if you are paid',
    description: 'What is left that day if your expected payments arrive on time.',
  },
  forecastBills: { title: 'Bills by then', description: 'Unpaid bills, overdue ones included.' },
  forecastPayments: {
    title: 'Expected by then',
    description: 'Expected payments that are not late, each after its tax and savings.',
  },
  dailyVariableSpending: {
    title: 'Everyday spending a day',
    description: 'Your recent spending without bills, which are counted on their due dates.',
  },
  variableSpending: {
    title: 'Everyday spending',
    description: 'Your recent daily average without bills, carried forward from tomorrow.',
  },
  minimumIncome: {
    title: 'Leanest stretch',
    description: 'The least you were paid in a stretch this long in the past year.',
  },
  maximumIncome: {
    title: 'Best stretch',
    description: 'The most you were paid in a stretch this long in the past year.',
  },
  periodTakeHome: {
    title: 'Take-home',
    description: 'Your payments, less what they put aside for tax and emergencies.',
  },
  meanTakeHome: {
    title: 'Average take-home',
    description: 'Your take-home over up to 12 full months. Steady pay is never more than this.',
  },
  salaryBuffer: {
    title: 'Buffer',
    description: 'What you can draw on in a lean month without touching tax or savings.',
  },
  sustainableSalary: {
    title: 'Steady pay',
    description: 'Your buffer plus the take-home of your leanest stretch, shared over its months.',
  },
  requiredBuffer: {
    title: 'Buffer needed',
    description:
      'How far your take-home fell behind your average, in the stretch where it fell furthest.',
  },
  averageSpending: {
    title: 'Usual month',
    description: 'This category’s average over up to six full months before.',
  },
  spendingVariance: {
    title: 'Left of your usual',
    description:
      'Your usual month in this category, less what you spent. Below zero, you spent more.',
  },
  periodIncome: { title: 'Income', description: 'Your payments, month by month.' },
  periodSpending: { title: 'Spending', description: 'Your expenses, month by month.' },
  periodTaxReserved: {
    title: 'Put aside for tax',
    description: 'What this tax year’s payments put aside, month by month.',
  },
  periodTaxPaid: {
    title: 'Tax paid',
    description: 'Tax you paid during this tax year, whichever year it was for.',
  },
};

export const reportTerms = {
  unreservedBalance: 'Yours today',
  variableSpending: 'Everyday spending',
  billExpenses: 'Spent on bills',
  forecastPayments: 'Expected payments',
  periodTakeHome: 'Take-home',
  meanTakeHome: 'Average take-home',
  salaryBuffer: 'Buffer',
  bufferFloor: 'The buffer stops at zero',
  deficitMonths: 'Months in the stretch',
  averageSpending: 'Usual month',
};
