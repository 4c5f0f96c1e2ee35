export const runway = {
  heroLabel: 'If nothing else comes in',
  dayCount: '{{dayCount, number}}',
  dayUnit_one: 'day',
  dayUnit_other: 'days',
  lastsUntil: 'Lasts until',
  monthlyBurn: 'Monthly burn',
  dailyBurn: 'Per day',
  notes: {
    noSpending: 'No spending logged yet',
    noRecentSpending: 'No spending in the last 30 days',
  },
  earlyEstimate_one:
    'An early estimate, from {{count, number}} day of spending. At your pace so far, {{pace}}.',
  earlyEstimate_other:
    'An early estimate, from {{count, number}} days of spending. At your pace so far, {{pace}}.',
  empty: {
    title: 'See how long it lasts',
    message: 'Log what you spend, and your runway and monthly cash flow appear here.',
    action: 'Add expense',
  },
  range: {
    months: { label: 'Months of cash flow', short: '{{length}}M' },
    days: { label: 'Days to look ahead', short: '{{length}}D' },
    locked: '{{range}}, with Premium',
  },
  magnitudeSuffixes: { thousand: 'k', lakh: 'L', million: 'M', crore: 'Cr', billion: 'B' },
  cashFlow: {
    title: 'Cash flow',
    chart: 'Chart of money in and out by month',
    income: 'In, {{month}}',
    spending: 'Out',
    leftOver: 'Left over',
  },
  forecast: {
    title: 'Looking ahead',
    chart: 'Chart of money left by day',
    baseline: 'Left on {{date}}',
    withExpected: 'With expected payments',
    basis: 'Counts {{amount}} a day of everyday spending.',
    basisWithBills:
      'Counts {{amount}} a day of everyday spending, and your bills, shown as dots on their due dates.',
    outcomes: {
      constant: 'You stay at {{amount}}, with no more bills or spending to count yet.',
      minimum: 'Your lowest point is {{amount}}, on {{date}}.',
      negativeToday: 'You are {{amount}} short today, before the bills still to come.',
      negative: 'Money runs out on {{date}}.',
      negativeUnlessPaid: 'Money runs out on {{date}}, unless your expected payments arrive.',
      negativeLaterIfPaid:
        'Money runs out on {{date}}, or on {{expectedDate}} if your expected payments arrive.',
    },
  },
  projections: {
    income: 'Income, next {{dayCount}} days',
    minimum: 'Your leanest {{dayCount}} days',
    maximum: 'Your best {{dayCount}} days',
    missingDays_one:
      'Your leanest and best stretches appear after {{count, number}} more day of history.',
    missingDays_other:
      'Your leanest and best stretches appear after {{count, number}} more days of history.',
  },
  salary: {
    caption: 'What you could pay yourself each month, bills included. It is the line below.',
    chart: 'Chart of take-home by month, against steady pay',
    takeHome: 'Take-home, {{month}}',
    mean: 'Average',
    buffer: 'Buffer',
    limitMonth:
      'A lean {{start}} holds it down. A buffer of {{buffer}} would lift it to your average.',
    limitRange:
      'The lean stretch from {{start}} to {{end}} holds it down. A buffer of {{buffer}} would lift it to your average.',
    unlimited: 'Your buffer covers your leanest stretch, so this is your full average.',
    noIncome: 'These months have no take-home to pay yourself from.',
    missingMonths_one:
      'It takes {{count, number}} more full month to work out what you could pay yourself. Keep logging, and it appears on {{date}}.',
    missingMonths_other:
      'It takes {{count, number}} more full months to work out what you could pay yourself. Keep logging, and it appears on {{date}}.',
  },
  trends: { chart: 'Chart of income against spending by month' },
  categories: {
    title: 'Spending in {{month}}',
    currentTitle: 'Spending so far in {{month}}',
    caption: 'The marks are your usual month. Pick another month in the chart above.',
    noAverage: 'After a full month of spending, each category is set against your usual.',
    empty: 'No spending in this month.',
    average: 'Usually {{average}}',
    aboveAverage: '{{excess}} more than your usual {{average}}',
    expand: 'Show all categories',
    collapse: 'Show fewer',
  },
  lockedTitle: 'More with Premium',
  features: {
    projections: {
      title: 'Income projections',
      description: 'The next 60 and 90 days, with your leanest and best',
    },
    sustainableSalary: {
      title: 'Steady pay',
      description: 'What you could pay yourself every month',
    },
    trends: { title: 'Trends', description: 'Each category against your usual month' },
    taxSummary: { title: 'Tax-year summary', description: 'Income, spending and tax for the year' },
  },
};
