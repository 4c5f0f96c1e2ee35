import type * as en from '../en/onboarding';

export const onboarding: typeof en.onboarding = {
  step: '{{step}} de {{stepCount}}',
  finish: 'Concluir',
  skip: 'Pular por enquanto',
  currency: {
    title: 'Em que moeda\nvocê recebe?',
    intro: 'Todos os valores no Tideover usam essa moeda.',
  },
  balance: {
    title: 'Quanto você\ntem hoje?',
    intro: 'Some o que tem no banco e em dinheiro. Pode ser aproximado; dá para corrigir depois.',
  },
  tax: {
    title: 'Separe o imposto\nao receber',
    intro: 'Esta parte de cada recebimento fica reservada, para o imposto nunca ser surpresa.',
  },
  emergency: {
    title: 'Crie sua reserva,\naos poucos',
    intro: 'Uma parte de cada recebimento fica guardada até você atingir a meta.',
  },
};
