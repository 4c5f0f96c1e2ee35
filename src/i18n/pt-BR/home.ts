import type * as en from '../en/home';

export const home: typeof en.home = {
  greeting: { morning: 'Bom dia', afternoon: 'Boa tarde', evening: 'Boa noite' },
  settings: 'Configurações',
  safeToSpend: 'Livre para Gastar',
  overBy: 'Faltam {{amount}} depois de contas, impostos e reserva',
  openingBalance: 'Seu saldo inicial',
  ofBalance: 'de {{balance}}',
  lasts_one: 'dura cerca de <days>{{count, number}} dia</days>',
  lasts_other: 'dura cerca de <days>{{count, number}} dias</days>',
  billsDue: 'Contas',
  taxHeld: 'Imposto',
  emergencyHeld: 'Emergência',
  emergency: {
    title: 'Reserva de emergência',
    progress: '{{held}} de {{goal}}',
    monthsToGo_one: 'Falta cerca de {{count, number}} mês',
    monthsToGo_other: 'Faltam uns {{count, number}} meses',
    monthsUnknown: 'Meses que faltam: —',
    tooEarly: 'Ainda é cedo para estimar',
    funded: 'Meta atingida',
    noGoal: 'Guarde um pouco de cada recebimento para um mês fraco.',
    setGoal: 'Definir meta',
  },
  overdueBills_one: '{{count, number}} conta está vencida.',
  overdueBills_other: '{{count, number}} contas estão vencidas.',
  seeBills: 'Ver contas',
  latest: 'Recentes',
  seeAll: 'Ver tudo',
  empty: {
    title: 'Lance seu primeiro recebimento',
    message: 'Imposto e reserva saem primeiro, e o resto é seu.',
    action: 'Lançar recebimento',
  },
  quiet: {
    title: 'Nada nos últimos 90 dias',
    message:
      'Seus lançamentos antigos ainda contam em todos os números. Lance o que entrou desde então.',
  },
};
