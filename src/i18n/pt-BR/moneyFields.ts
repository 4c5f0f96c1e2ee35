import type * as en from '../en/moneyFields';

export const moneyFields: typeof en.moneyFields = {
  searchCurrencies: 'Buscar moedas',
  noCurrencyTitle: 'Nenhuma moeda encontrada',
  noCurrencyMessage: 'Tente o nome ou o código de três letras, como EUR.',
  openingBalance: 'Saldo inicial',
  overdrawn: 'Estou no negativo',
  overdrawnHint: 'O valor é o que eu devo.',
  taxRate: 'Alíquota',
  emergencyGoal: 'Meta da reserva',
  emergencyShare: 'Parte de cada recebimento',
  custom: 'Outra',
  customPercent: '{{label}}, em porcentagem',
  example: 'Ao receber {{amount}}',
  allocation: { spendable: 'Para você', tax: 'Imposto {{rate}}', emergency: 'Emergência {{rate}}' },
};
