import type * as en from '../en/runway';

export const runway: typeof en.runway = {
  heroLabel: 'Se nada mais entrar',
  dayCount: '{{dayCount, number}}',
  dayUnit_one: 'dia',
  dayUnit_other: 'dias',
  lastsUntil: 'Dura até',
  monthlyBurn: 'Gasto mensal',
  dailyBurn: 'Por dia',
  notes: {
    noSpending: 'Nenhum gasto lançado ainda',
    noRecentSpending: 'Nenhum gasto nos últimos 30 dias',
  },
  earlyEstimate_one:
    'Estimativa inicial, com {{count, number}} dia de gastos. No seu ritmo até agora, {{pace}}.',
  earlyEstimate_other:
    'Estimativa inicial, com {{count, number}} dias de gastos. No seu ritmo até agora, {{pace}}.',
  empty: {
    title: 'Veja quanto tempo dura',
    message: 'Lance o que você gasta, e seu fôlego e o fluxo de caixa mensal aparecem aqui.',
    action: 'Lançar despesa',
  },
  range: {
    months: { label: 'Meses de fluxo de caixa', short: '{{length}}M' },
    days: { label: 'Dias de previsão', short: '{{length}}D' },
    locked: '{{range}}, com o Premium',
  },
  magnitudeSuffixes: {
    thousand: ' mil',
    lakh: ' lakh',
    million: ' mi',
    crore: ' crore',
    billion: ' bi',
  },
  cashFlow: {
    title: 'Fluxo de caixa',
    chart: 'Gráfico de entradas e saídas por mês',
    income: 'Entrou, {{month}}',
    spending: 'Saiu',
    leftOver: 'Sobra',
  },
  forecast: {
    title: 'Previsão',
    chart: 'Gráfico do dinheiro que sobra por dia',
    baseline: 'Sobra em {{date}}',
    withExpected: 'Com o que há a receber',
    basis: 'Considera {{amount}} por dia em gastos do dia a dia.',
    basisWithBills:
      'Considera {{amount}} por dia em gastos do dia a dia, mais suas contas, marcadas com pontos no vencimento.',
    outcomes: {
      constant: 'Você fica em {{amount}}, sem mais contas ou gastos para considerar por enquanto.',
      minimum: 'Seu ponto mais baixo é {{amount}}, em {{date}}.',
      negativeToday: 'Faltam {{amount}} hoje, antes das contas que ainda vão vencer.',
      negative: 'O dinheiro acaba em {{date}}.',
      negativeUnlessPaid:
        'O dinheiro acaba em {{date}}, a menos que os recebimentos previstos caiam.',
      negativeLaterIfPaid:
        'O dinheiro acaba em {{date}}, ou em {{expectedDate}} se os recebimentos previstos caírem.',
    },
  },
  projections: {
    income: 'Renda em {{dayCount}} dias',
    minimum: 'Seus piores {{dayCount}} dias',
    maximum: 'Seus melhores {{dayCount}} dias',
    missingDays_one:
      'Seu pior e seu melhor período aparecem com mais {{count, number}} dia de histórico.',
    missingDays_other:
      'Seu pior e seu melhor período aparecem com mais {{count, number}} dias de histórico.',
  },
  salary: {
    caption: 'Quanto você pode se pagar por mês, incluindo as contas. É a linha abaixo.',
    chart: 'Gráfico do líquido por mês, comparado ao salário estável',
    takeHome: 'Líquido, {{month}}',
    mean: 'Média',
    buffer: 'Folga',
    limitMonth:
      'Um mês fraco ({{start}}) segura o valor. Uma folga de {{buffer}} o levaria à sua média.',
    limitRange:
      'O período fraco de {{start}} a {{end}} segura o valor. Uma folga de {{buffer}} o levaria à sua média.',
    unlimited: 'Sua folga cobre seu pior período, então esta é a sua média inteira.',
    noIncome: 'Estes meses não têm líquido para você se pagar.',
    missingMonths_one:
      'Falta {{count, number}} mês completo para calcular quanto você pode se pagar. Continue lançando, e o valor aparece em {{date}}.',
    missingMonths_other:
      'Faltam {{count, number}} meses completos para calcular quanto você pode se pagar. Continue lançando, e o valor aparece em {{date}}.',
  },
  trends: { chart: 'Gráfico de renda e gastos por mês' },
  categories: {
    title: 'Gastos em {{month}}',
    currentTitle: 'Gastos até agora em {{month}}',
    caption: 'As marcas são o seu mês normal. Escolha outro mês no gráfico acima.',
    noAverage: 'Depois de um mês completo de gastos, cada categoria é comparada ao seu normal.',
    empty: 'Nenhum gasto neste mês.',
    average: 'Normal: {{average}}',
    aboveAverage: '{{excess}} acima do normal de {{average}}',
    expand: 'Mostrar todas as categorias',
    collapse: 'Mostrar menos',
  },
  lockedTitle: 'Mais com o Premium',
  features: {
    projections: {
      title: 'Projeções de renda',
      description: 'Os próximos 60 e 90 dias, com seu pior e melhor período',
    },
    sustainableSalary: {
      title: 'Salário estável',
      description: 'Quanto você pode se pagar todo mês',
    },
    trends: { title: 'Tendências', description: 'Cada categoria comparada ao seu mês normal' },
    taxSummary: { title: 'Resumo do ano fiscal', description: 'Renda, gastos e imposto do ano' },
  },
};
