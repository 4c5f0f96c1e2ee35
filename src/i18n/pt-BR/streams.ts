import type * as en from '../en/streams';

export const streams: typeof en.streams = {
  add: 'Adicionar fonte',
  empty: {
    title: 'De onde vem seu dinheiro?',
    message:
      'Adicione uma fonte para cada cliente, plataforma ou freela e veja quanto cada uma rende.',
  },
  thisMonth: 'Este mês',
  thisMonthCaption: 'neste mês',
  hourlyRate: '{{rate}} por hora',
  hourlyRateShort: '{{rate}}/h',
  lastPaid: 'Último: {{date}}',
  neverPaid: 'Nada recebido ainda',
  chart: 'Recebimentos por mês: {{months}}',
  archived: 'Arquivadas',
  readOnly: 'Só leitura',
  limitNotice:
    'O plano grátis mantém abertas suas duas fontes mais antigas, e as outras ficam só para leitura. Arquive uma para liberar a vaga.',
  detail: {
    logPayment: 'Lançar recebimento',
    lastMonths_one: 'Em {{count, number}} mês',
    lastMonths_other: 'Em {{count, number}} meses',
    hourlyRate: 'Valor da hora',
    taxRate: 'Alíquota própria',
    byMonth: 'Por mês',
    moreMonths: 'O Premium mostra 12 meses.',
    latest: 'Últimos recebimentos',
    hiddenPayments: 'Os recebimentos dela têm mais de 90 dias, por isso o plano grátis os oculta.',
    archivedNotice:
      'Esta fonte está arquivada. Os recebimentos dela ainda contam nos seus números.',
    missingTitle: 'Esta fonte não existe mais',
    missingMessage: 'Ela foi excluída em outro aparelho.',
  },
  form: {
    newTitle: 'Nova fonte',
    editTitle: 'Editar fonte',
    name: 'Nome',
    namePlaceholder: 'Cliente, plataforma ou freela',
    hourlyRate: 'Valor da hora (opcional)',
    hourlyRateHint: 'Digite as horas em um recebimento e nós calculamos o valor.',
    hourlyRateError: 'Confira o valor. {{cause}}',
    taxRate: 'Alíquota própria (opcional)',
    taxRatePlaceholder: 'Sua alíquota padrão',
    taxRateHint:
      'Substitui sua alíquota padrão e o Imposto Inteligente nos novos recebimentos desta fonte.',
    icon: 'Ícone',
    save: 'Salvar fonte',
  },
  archive: {
    action: 'Arquivar fonte',
    title: 'Arquivar {{name}}?',
    message:
      'Ela deixa de aceitar novos recebimentos. Os que já tem continuam contando, e você pode restaurá-la depois.',
    confirm: 'Arquivar',
    done: 'Fonte arquivada',
  },
  restore: { action: 'Restaurar fonte', done: 'Fonte restaurada' },
  delete: {
    action: 'Excluir fonte',
    message: 'Ela não tem recebimentos, então seus números não mudam.',
    unavailable: 'Uma fonte com recebimentos pode ser arquivada, mas não excluída.',
  },
};
