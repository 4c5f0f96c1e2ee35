import type * as en from '../en/expectedPayments';

export const expectedPayments: typeof en.expectedPayments = {
  heading: 'A receber',
  add: 'Adicionar',
  addLabel: 'Adicionar recebimento previsto',
  empty: 'Emitiu uma nota ou espera um repasse? Anote aqui e veja quando atrasar.',
  notCounted: 'Só entra no Livre para Gastar quando o dinheiro cair.',
  untitled: 'Recebimento previsto',
  expectedOn: 'Para {{date}}',
  expectedToday: 'Previsto para hoje',
  late_one: '{{count, number}} dia de atraso',
  late_other: '{{count, number}} dias de atraso',
  arrived: 'Recebi',
  arrivedLabel: 'Recebi: {{title}}, {{amount}}',
  form: {
    title: 'Recebimento previsto',
    date: 'Previsto para',
    save: 'Salvar previsão',
    saved: 'Recebimento previsto salvo',
  },
  remainder: {
    title: 'O restante ainda vai cair?',
    message: 'São {{amount}} a menos do que o previsto.',
    keep: 'Sim, continuar esperando',
    settle: 'Não, era só isso',
  },
  deleteName: '{{title}}, {{amount}}',
  deleteMessage: 'Você deixa de esperar por ele. O Livre para Gastar não muda.',
};
