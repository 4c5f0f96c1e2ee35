import type * as en from '../en/reserves';

export const reserves: typeof en.reserves = {
  tax: {
    title: 'Reserva de imposto',
    held: 'Para imposto',
    caption: 'Fica fora do Livre para Gastar.',
    release: 'Paguei imposto',
    rate: 'Alíquota',
    rateSources: {
      manual: '{{rate}} de cada recebimento',
      smart: '{{rate}} de cada recebimento, pelo Imposto Inteligente',
      smartFallback:
        '{{rate}} de cada recebimento. O Imposto Inteligente não tem alíquota para esta moeda e data.',
    },
    streamRates_one: '{{count, number}} fonte tem alíquota própria.',
    streamRates_other: '{{count, number}} fontes têm alíquota própria.',
  },
  emergency: {
    title: 'Reserva de emergência',
    held: 'Na reserva',
    release: 'Usar a reserva',
    ofGoal: 'da sua meta de {{goal}}',
    remaining: 'Falta guardar {{amount}}',
    refills: 'Depois de usada, ela se recompõe com seus recebimentos.',
    noIncome: 'Lance um recebimento para ver quanto tempo vai levar.',
    settings: 'Meta e parte guardada',
    settingsHint: 'Meta de {{goal}} · {{share}} de cada recebimento',
    noGoalTitle: 'Sem meta ainda',
  },
  history: {
    title: 'Histórico',
    paymentCount_one: '{{count, number}} recebimento',
    paymentCount_other: '{{count, number}} recebimentos',
    emptyTitle: 'Nada aqui ainda',
    emptyMessage: 'O que seus recebimentos separam, e o que você retira, aparece aqui.',
    locked: 'O plano grátis lista os últimos 90 dias. O que é mais antigo ainda conta.',
  },
  release: {
    titles: { tax: 'Imposto pago', emergency: 'Uso da reserva' },
    notAnExpense: 'Isto sai do seu saldo, então não lance o mesmo valor também como despesa.',
    covered: 'A reserva cobre isto, então o Livre para Gastar não muda.',
    uncovered:
      'Isto passa {{amount}} do que estava reservado, e a diferença sai do Livre para Gastar.',
    saved: {
      tax: 'Imposto de {{amount}} registrado',
      emergency: 'Você usou {{amount}} da reserva',
    },
    deleteMessage:
      'Este registro de {{date}} será removido, e seus números ficarão como se o dinheiro nunca tivesse saído.',
  },
  transfer: {
    title: 'Mover dinheiro',
    hint: 'Guardar ou resgatar',
    direction: 'Direção',
    directions: { in: 'Guardar', out: 'Resgatar' },
    intro: {
      tax: {
        in: 'Do Livre para Gastar para a reserva de imposto. Nada é gasto.',
        out: 'Da reserva de imposto de volta ao Livre para Gastar. Nada é gasto.',
      },
      emergency: {
        in: 'Do Livre para Gastar para a reserva de emergência. Nada é gasto.',
        out: 'Da reserva de emergência de volta ao Livre para Gastar. Nada é gasto.',
      },
    },
    save: { in: 'Guardar dinheiro', out: 'Resgatar dinheiro' },
    saved: { in: 'Você guardou {{amount}}', out: '{{amount}} de volta ao Livre para Gastar' },
  },
  shortcuts: { in: 'Até a meta: {{amount}}', out: 'Tudo: {{amount}}' },
  previewTitle: 'Depois disso',
  adjustment: {
    titles: {
      balance: 'Ajuste de saldo',
      tax: { in: 'Guardado para imposto', out: 'Resgatado do imposto' },
      emergency: { in: 'Guardado para emergência', out: 'Resgatado da emergência' },
    },
    noDifference: 'Sem diferença',
    deleteMessage: {
      balance: 'Esta conferência de {{date}} será removida, junto com a correção que ela fez.',
      reserve: 'Esta movimentação de {{date}} será desfeita. Seu saldo não muda.',
    },
  },
  balanceCheck: {
    title: 'Conferir meu saldo',
    actual: 'Quanto tenho de fato',
    intro:
      'Some o que tem no banco e em dinheiro, incluindo o reservado para imposto e emergências.',
    calculated: 'No Tideover',
    difference: 'Diferença',
    outcomes: {
      unknown: 'Digite quanto você tem para ver.',
      higher: 'Entra no saldo, sem contar como renda.',
      lower: 'Sai do saldo, sem contar como gasto.',
      equal: 'Está tudo batendo.',
    },
    save: 'Atualizar meu saldo',
    saved: 'Seu saldo agora é {{amount}}',
    past: 'Conferências anteriores',
  },
};
