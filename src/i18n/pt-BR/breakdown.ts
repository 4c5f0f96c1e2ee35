import type * as en from '../en/breakdown';
import { reportFigures, reportTerms } from './reportBreakdowns';

export const breakdown: typeof en.breakdown = {
  result: '{{figure}} é igual a {{value}}',
  figures: {
    ...reportFigures,
    safeToSpend: {
      title: 'Livre para Gastar',
      description: 'O que sobra depois de contas, impostos e reserva.',
    },
    balance: {
      title: 'Saldo',
      description: 'Todo o dinheiro que você tem, incluindo o que está reservado.',
    },
    billsDue: {
      title: 'Contas a pagar',
      description: 'Contas não pagas, vencidas ou que vencem nos próximos 30 dias.',
    },
    taxHeld: {
      title: 'Reserva de imposto',
      description:
        'O que seus recebimentos separaram para imposto, menos o imposto que você pagou.',
    },
    emergencyHeld: {
      title: 'Reserva de emergência',
      description: 'O que seus recebimentos puseram na reserva, menos o que você usou.',
    },
    monthlyBurn: {
      title: 'Gasto mensal',
      description: 'Tudo o que você gastou nos últimos 30 dias.',
    },
    dailyBurn: {
      title: 'Gasto diário',
      description: 'Seu gasto mensal, dividido igualmente pelos 30 dias.',
    },
    runway: {
      title: 'Fôlego',
      description:
        'Quanto dura o Livre para Gastar se você seguir gastando como nos últimos 30 dias.',
    },
    runwayAtPace: {
      title: 'Fôlego no seu ritmo',
      description: 'Quanto dura o Livre para Gastar no seu ritmo desde a primeira despesa.',
    },
    emergencyProgress: {
      title: 'Progresso da reserva',
      description: 'Quanto da sua meta já está na reserva.',
    },
    emergencyMonthsToGo: {
      title: 'Meses que faltam',
      description:
        'O que falta guardar, dividido pela parte que você guarda em um mês médio. Leia de cima para baixo.',
    },
    recentIncome: {
      title: 'Recebimentos recentes',
      description: 'Tudo o que você recebeu nos últimos 90 dias.',
    },
    projectedIncome: {
      title: 'Renda projetada',
      description: 'Sua média diária dos últimos 90 dias, levada adiante.',
    },
    leftOver: { title: 'Sobra', description: 'O que entrou, menos o que saiu.' },
    streamIncome: {
      title: 'Renda da fonte',
      description: 'O que esta fonte pagou a você, antes de imposto e reserva.',
    },
    takeHome: {
      title: 'Para você',
      description: 'O que sobra deste recebimento depois de imposto e reserva.',
    },
  },
  terms: {
    ...reportTerms,
    safeToSpend: 'Livre para Gastar',
    balance: 'Saldo',
    billsDue: 'Contas',
    taxHeld: 'Reserva de imposto',
    emergencyHeld: 'Reserva de emergência',
    monthlyBurn: 'Gasto mensal',
    recentIncome: 'Recebido em 90 dias',
    openingBalance: 'Saldo inicial',
    payments: 'Recebimentos',
    expenses: 'Despesas',
    bill: 'Conta',
    taxReserved: 'Separado para imposto',
    emergencyReserved: 'Guardado na reserva',
    taxReleases: 'Imposto pago',
    emergencyReleases: 'Uso da reserva',
    balanceAdjustments: 'Ajustes de saldo',
    reserveDeposits: 'Guardado',
    reserveWithdrawals: 'Resgatado',
    excludedPayments: 'Recebimentos já no saldo',
    excludedExpenses: 'Despesas já no saldo',
    reserveShortfall: 'Coberto pelo Livre para Gastar',
    aboveGoal: 'Acima da meta',
    overspend: 'O fôlego para em zero',
    emergencyGoal: 'Sua meta',
    emergencyShare: 'Parte guardada',
    windowDays: 'Dias do período',
    windowMonths: 'Meses do período',
    spendingDays: 'Dias de gastos até agora',
    projectionDays: 'Dias à frente',
    payment: 'Recebimento',
    manualTax: 'Imposto, pela sua alíquota',
    smartTax: 'Imposto, pelo Imposto Inteligente',
    streamTax: 'Imposto, pela alíquota da fonte',
    exemptTax: 'Marcado como sem imposto',
  },
  sources: {
    payments_one: '{{count, number}} recebimento',
    payments_other: '{{count, number}} recebimentos',
    expenses_one: '{{count, number}} despesa',
    expenses_other: '{{count, number}} despesas',
    bills_one: '{{count, number}} conta',
    bills_other: '{{count, number}} contas',
    taxReleases_one: '{{count, number}} pagamento de imposto',
    taxReleases_other: '{{count, number}} pagamentos de imposto',
    emergencyReleases_one: '{{count, number}} uso da reserva',
    emergencyReleases_other: '{{count, number}} usos da reserva',
    adjustments_one: '{{count, number}} ajuste',
    adjustments_other: '{{count, number}} ajustes',
    expectedPayments_one: '{{count, number}} recebimento previsto',
    expectedPayments_other: '{{count, number}} recebimentos previstos',
  },
  periods: {
    on: 'Em {{date}}',
    dueOn: 'Vencimento: {{date}}',
    dueBy: 'Até {{date}}',
    range: '{{start}} – {{end}}',
  },
  noResult: 'Ainda não há por quanto dividir',
  rounding: { down: 'Arredondado para baixo', up: 'Arredondado para cima', nearest: 'Arredondado' },
  links: {
    balance: 'Conferir meu saldo',
    bills: 'Ver contas a pagar',
    tax: 'Abrir reserva de imposto',
    emergency: 'Abrir reserva de emergência',
  },
};
