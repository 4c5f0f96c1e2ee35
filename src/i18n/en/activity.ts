export const activity = {
  segmentsLabel: 'What to show',
  segments: { entries: 'Entries', streams: 'Streams', bills: 'Bills' },
  add: { entries: 'New entry', streams: 'Add a stream', bills: 'Add a bill' },
  search: 'Search entries',
  searching: 'Searching',
  matchCount_one: '{{count, number}} match',
  matchCount_other: '{{count, number}} matches',
  filter: {
    title: 'Filter entries',
    remove: 'Remove the filter {{name}}',
    sections: { type: 'Type', stream: 'Stream', category: 'Category' },
    types: {
      all: 'Everything',
      payment: 'Payments',
      expense: 'Expenses',
      nonEntry: 'Reserves and checks',
    },
    noStream: 'No stream',
  },
  empty: {
    title: 'No entries yet',
    message: 'Every payment and expense you log is listed here, day by day.',
    action: 'Log an entry',
  },
  noMatch: {
    title: 'Nothing matches',
    message: 'You can search by stream, category, note or amount.',
    action: 'Show everything',
  },
  locked: {
    title: 'Older entries are hidden',
    message:
      'The free plan shows the last 90 days. Older entries are safe and still count in your figures.',
    searchMessage: 'The free plan searches only the last 90 days.',
    action: 'Unlock all history',
  },
};
