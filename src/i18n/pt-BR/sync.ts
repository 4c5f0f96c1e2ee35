import type * as en from '../en/sync';

export const sync: typeof en.sync = {
  title: 'Sincronização',
  syncNow: 'Sincronizar agora',
  signInAgain: 'Entrar de novo',
  deleteHere: 'Excluir aqui também',
  details: 'Detalhes',
  lastSynced: 'Última sincronização',
  waitingChanges: 'Pendente',
  noChanges: 'nada',
  changes_one: '{{count, number}} alteração',
  changes_other: '{{count, number}} alterações',
  footnote: 'Tudo é salvo primeiro neste celular, então o Tideover funciona sem internet.',
  elapsed: {
    never: 'ainda não',
    justNow: 'agora',
    minutes_one: 'há {{count, number}} minuto',
    minutes_other: 'há {{count, number}} minutos',
    hours_one: 'há {{count, number}} hora',
    hours_other: 'há {{count, number}} horas',
    days_one: 'há {{count, number}} dia',
    days_other: 'há {{count, number}} dias',
  },
  summary: {
    synced: 'sincronizado {{when}}',
    waiting_one: '{{count, number}} alteração pendente',
    waiting_other: '{{count, number}} alterações pendentes',
    syncing: 'sincronizando',
    offline: 'offline',
    paused: 'sincronização pausada',
  },
  titles: {
    synced: 'Tudo sincronizado',
    waiting: 'Sincronizando',
    offline: 'Offline',
    paused: 'Sincronização pausada',
    accountMissing: 'Conta não encontrada',
  },
  messages: {
    synced: 'Seus registros estão na sua conta. Entre em qualquer celular para vê-los.',
    waiting: 'Suas últimas alterações estão salvas aqui e a caminho da sua conta.',
    offline:
      'O Tideover não consegue acessar sua conta agora. Use normalmente: a sincronização volta sozinha.',
    refused:
      'O servidor recusou um pedido. Suas alterações estão seguras neste celular. Se tentar de novo não resolver, atualize o Tideover.',
    sessionExpired:
      'Seu acesso expirou. Suas alterações estão seguras neste celular e serão sincronizadas quando você entrar de novo.',
    storageFull: 'Este celular está cheio. Libere espaço e tente de novo.',
    accountMissing:
      'Esta conta não está mais no servidor. Provavelmente foi excluída em outro celular. Seus registros continuam aqui, e você pode exportá-los. Se você não a excluiu, entre de novo.',
  },
  unreadable: {
    title_one: '{{count, number}} registro não pôde ser lido',
    title_other: '{{count, number}} registros não puderam ser lidos',
    message:
      'Pode estar faltando algo nos seus números. O Tideover procura uma cópia boa todo dia. Atualize o app e confira seu saldo para ter certeza.',
    dismiss: 'Dispensar',
  },
  notice: {
    offline_one: 'Offline. {{count, number}} alteração está salva aqui e será sincronizada depois.',
    offline_other:
      'Offline. {{count, number}} alterações estão salvas aqui e serão sincronizadas depois.',
    paused: 'Sincronização pausada. Seus registros estão seguros neste celular.',
  },
};
