import type * as en from '../en/bills';

export const bills: typeof en.bills = {
  add: 'Adicionar conta',
  empty: {
    title: 'Nenhuma conta ainda',
    message:
      'Adicione aluguel, celular ou o que tiver vencimento, e o Livre para Gastar já desconta.',
  },
  total: 'A pagar em 30 dias',
  totalCaption: 'Já descontado do Livre para Gastar',
  totalCaptionOverdue: 'Inclui contas vencidas. Já descontado do Livre para Gastar.',
  nothingDue: 'Nada a pagar por enquanto',
  groups: { overdue: 'Vencidas', upcoming: 'A vencer', later: 'Mais adiante', paid: 'Pagas' },
  status: {
    overdue: 'Venceu em {{date}}',
    today: 'Vence hoje',
    tomorrow: 'Vence amanhã',
    soon_one: 'Em {{count, number}} dia',
    soon_other: 'Em {{count, number}} dias',
    paid: 'Paga em {{date}}',
    monthly: 'mensal',
  },
  paidToggle: 'Paga: {{name}}, vencimento em {{date}}',
  form: {
    newTitle: 'Nova conta',
    editTitle: 'Editar conta',
    name: 'Nome',
    namePlaceholder: 'Aluguel, celular, seguro',
    dueDate: 'Vencimento',
    nextDueDate: 'Próximo vencimento',
    skipHint: 'Para pular um mês, mude esta data para o mês seguinte.',
    pastDate: {
      none: 'Esta data já passou, então a conta fica vencida até você marcá-la como paga.',
      monthly: 'Esta data já passou, então cada mês não pago desde então está vencido.',
    },
    repeat: 'Repetir',
    repeats: { none: 'Uma vez', monthly: 'Todo mês' },
    save: 'Salvar conta',
    saved: 'Conta salva',
  },
  deleteMessage: {
    none: 'Ela sai das suas contas a pagar e do Livre para Gastar. Se você lançou uma despesa para ela, a despesa fica.',
    monthly:
      'Ela para de se repetir e sai do Livre para Gastar. As despesas lançadas para ela ficam.',
  },
  payment: {
    title: 'Pagar conta',
    save: 'Marcar como paga',
    due: 'Vencimento: {{date}}',
    method: 'Como registrar',
    methods: { log: 'Lançar agora', link: 'Já lancei' },
    amount: 'Valor pago',
    date: 'Paga em',
    paidOnDueDate: 'Paguei no vencimento',
    logHint: 'A despesa é lançada para você, então não precisa lançar de novo.',
    linkHint: 'Escolha a despesa que pagou esta conta. Nada novo é lançado.',
    sameAmount: 'Mesmo valor',
    otherExpenses: 'Despesas recentes',
    noExpensesTitle: 'Nenhuma despesa para escolher',
    noExpensesMessage:
      'Nenhuma despesa recente está livre para pagar esta conta. Escolha “Lançar agora” para criar uma.',
    done: 'Conta paga: {{name}}',
    missingTitle: 'Nada a pagar aqui',
    missingMessage: 'Esta conta já foi paga ou excluída.',
  },
  unmark: {
    title: 'Marcar {{name}} como não paga?',
    generated: 'A despesa de {{amount}}, lançada quando você pagou, será excluída.',
    linked: 'Sua despesa de {{amount}} fica. Ela só deixa de pagar esta conta.',
    mixed: 'A despesa lançada quando você pagou será excluída. A que você escolheu fica.',
    confirm: 'Marcar como não paga',
  },
};
