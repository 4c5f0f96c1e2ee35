import type * as en from '../en/taxSummary';

export const taxSummary: typeof en.taxSummary = {
  title: 'Resumo do ano fiscal',
  currentYear: '{{year}} até agora',
  previousYear: 'Ano fiscal anterior',
  nextYear: 'Próximo ano fiscal',
  income: 'Renda',
  spending: 'Gastos',
  leftOver: 'Sobra, antes do imposto',
  taxReserved: 'Separado para imposto',
  taxPaid: 'Imposto pago',
  byStream: 'Renda por fonte',
  byCategory: 'Gastos por categoria',
  noStream: 'Sem fonte',
  startMonth: {
    title: 'Seu ano fiscal',
    row: 'O ano começa em',
    hint: 'Isso só muda como o resumo agrupa seus meses.',
  },
  empty: {
    title: 'Nada neste ano fiscal',
    message: 'Os recebimentos, despesas e impostos que você lançar nestes meses são somados aqui.',
  },
  locked: {
    title: 'Seu ano fiscal em uma página',
    message:
      'O Premium soma sua renda por fonte, seus gastos por categoria e o imposto que você separou e pagou.',
  },
};
