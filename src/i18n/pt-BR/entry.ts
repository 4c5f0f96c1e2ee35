import type * as en from '../en/entry';

export const entry: typeof en.entry = {
  type: 'Tipo de lançamento',
  types: { expense: 'Despesa', payment: 'Recebimento' },
  uncategorised: 'Sem categoria',
  defaultCategories: {
    'eating-out': 'Comer fora',
    groceries: 'Mercado',
    health: 'Saúde',
    housing: 'Moradia',
    leisure: 'Lazer',
    transport: 'Transporte',
    utilities: 'Água e luz',
    work: 'Trabalho',
  },
  category: 'Categoria',
  newCategory: 'Nova categoria',
  stream: 'Fonte',
  newStream: 'Nova fonte',
  hours: 'Horas',
  hourlyAmount: '{{hours}} h × {{rate}} = {{amount}}',
  noTax: 'Sem imposto neste',
  noTaxHint: 'Presente, empréstimo ou imposto já retido.',
  allocationTitle: 'Para onde vai',
  safeToSpendAfter: 'Livre para Gastar depois',
  smartTaxFallback:
    'O Imposto Inteligente não tem alíquota para esta moeda e data, então vale a sua.',
  hiddenNotice:
    'O plano grátis oculta lançamentos com mais de 90 dias. Este será salvo e contado, mas não aparecerá na lista.',
  billNotice:
    'Esta despesa paga {{name}}. Se você a excluir ou transformar em recebimento, a conta volta a ficar em aberto.',
  save: { expense: 'Salvar despesa', payment: 'Salvar recebimento' },
  saveAndAdd: 'Salvar e lançar outro',
  saved: { expense: 'Despesa de {{amount}} salva', payment: 'Recebimento de {{amount}} salvo' },
  savedHidden: 'Salvo e contado. Tem mais de 90 dias, por isso fica oculto.',
  deleteName: '{{title}}, {{amount}}',
  deleteMessage: {
    expense: 'Esta despesa de {{date}} sairá dos seus números.',
    payment: 'Este recebimento de {{date}}, e o que ele reservou, sairá dos seus números.',
    billPayment: 'Esta despesa de {{date}} será removida, e a conta voltará a ficar em aberto.',
  },
  alreadyInBalance: {
    title: 'Já está no seu saldo?',
    message:
      'Isto pode ser de antes da última vez que você informou seu saldo. Se aquele valor já incluía isto, o saldo fica como está.',
    previewCaption: 'Considerando que ainda não está no seu saldo. Vamos perguntar ao salvar.',
    yes: 'Sim, manter meu saldo',
    no: 'Não, alterar meu saldo',
  },
};
