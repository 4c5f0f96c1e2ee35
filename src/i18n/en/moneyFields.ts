export const moneyFields = {
  searchCurrencies: 'Search currencies',
  noCurrencyTitle: 'No currency found',
  noCurrencyMessage: 'Try its name or its three-letter code, such as EUR.',
  openingBalance: 'Opening balance',
  overdrawn: 'I am overdrawn',
  overdrawnHint: 'The amount is what I owe.',
  taxRate: 'Tax rate',
  emergencyGoal: 'Emergency goal',
  emergencyShare: 'Share of each payment',
  custom: 'Custom',
  customPercent: '{{label}}, in percent',
  example: 'From a {{amount}} payment',
  allocation: {
    spendable: 'Yours',
    tax: 'Tax {{rate}}',
    emergency: 'Emergency {{rate}}',
  },
};
