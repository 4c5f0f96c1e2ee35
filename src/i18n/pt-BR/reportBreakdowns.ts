import type * as en from '../en/reportBreakdowns';

export const reportFigures: typeof en.reportFigures = {
  unreservedBalance: {
    title: 'Seu dinheiro hoje',
    description: 'Seu saldo, menos o que está reservado para imposto e emergências.',
  },
  forecastBalance: {
    title: 'Sobra no dia',
    description: 'Seu dinheiro hoje, menos as contas e os gastos do dia a dia até esse dia.',
  },
  forecastWithExpected: {
    title: 'Sobra se você receber',
    description: 'O que sobra nesse dia se os recebimentos previstos caírem no prazo.',
  },
  forecastBills: {
    title: 'Contas até lá',
    description: 'Contas não pagas, incluindo as vencidas.',
  },
  forecastPayments: {
    title: 'Previsto até lá',
    description: 'Recebimentos previstos sem atraso, cada um depois de imposto e reserva.',
  },
  dailyVariableSpending: {
    title: 'Gasto diário sem contas',
    description: 'Seus gastos recentes sem as contas, que entram na data de vencimento.',
  },
  variableSpending: {
    title: 'Gastos do dia a dia',
    description: 'Sua média diária recente sem as contas, projetada a partir de amanhã.',
  },
  minimumIncome: {
    title: 'Pior período',
    description: 'O mínimo que você recebeu em um período assim no último ano.',
  },
  maximumIncome: {
    title: 'Melhor período',
    description: 'O máximo que você recebeu em um período assim no último ano.',
  },
  periodTakeHome: {
    title: 'Líquido',
    description: 'Seus recebimentos, menos o que separaram para imposto e emergências.',
  },
  meanTakeHome: {
    title: 'Líquido médio',
    description: 'Seu líquido em até 12 meses completos. O salário estável nunca passa disso.',
  },
  salaryBuffer: {
    title: 'Folga',
    description: 'O que você pode usar em um mês fraco sem mexer no imposto nem na reserva.',
  },
  sustainableSalary: {
    title: 'Salário estável',
    description: 'Sua folga mais o líquido do seu pior período, divididos pelos meses dele.',
  },
  requiredBuffer: {
    title: 'Folga necessária',
    description: 'Quanto seu líquido ficou abaixo da média, no período em que mais ficou.',
  },
  averageSpending: {
    title: 'Mês normal',
    description: 'A média desta categoria em até seis meses completos anteriores.',
  },
  spendingVariance: {
    title: 'Sobra do mês normal',
    description:
      'Seu mês normal nesta categoria, menos o que você gastou. Abaixo de zero, você gastou mais.',
  },
  periodIncome: { title: 'Renda', description: 'Seus recebimentos, mês a mês.' },
  periodSpending: { title: 'Gastos', description: 'Suas despesas, mês a mês.' },
  periodTaxReserved: {
    title: 'Separado para imposto',
    description: 'O que os recebimentos deste ano fiscal separaram, mês a mês.',
  },
  periodTaxPaid: {
    title: 'Imposto pago',
    description: 'Imposto que você pagou durante este ano fiscal, seja de que ano for.',
  },
};

export const reportTerms: typeof en.reportTerms = {
  unreservedBalance: 'Seu dinheiro hoje',
  variableSpending: 'Gastos do dia a dia',
  billExpenses: 'Gasto com contas',
  forecastPayments: 'Recebimentos previstos',
  periodTakeHome: 'Líquido',
  meanTakeHome: 'Líquido médio',
  salaryBuffer: 'Folga',
  bufferFloor: 'A folga para em zero',
  deficitMonths: 'Meses do período',
  averageSpending: 'Mês normal',
};
