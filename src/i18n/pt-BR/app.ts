import type * as en from '../en/app';

export const app: typeof en.app = {
  tabs: { Home: 'Início', Calendar: 'Agenda', Runway: 'Fôlego', Activity: 'Atividade' },
  addEntry: 'Adicionar lançamento',
  signOut: 'Sair',
  signOutDialog: {
    title: 'Sair da conta?',
    message: 'Seus registros ficam na sua conta. Entre com {{email}} para vê-los de novo.',
    accountMissing:
      'Esta conta não está mais no servidor. Se ela foi excluída, você não poderá abrir estes registros depois de sair. Exporte-os antes.',
    unsynced_one:
      '{{count, number}} alteração ainda não foi sincronizada. Ela fica neste celular e será sincronizada quando você entrar aqui de novo com {{email}}.',
    unsynced_other:
      '{{count, number}} alterações ainda não foram sincronizadas. Elas ficam neste celular e serão sincronizadas quando você entrar aqui de novo com {{email}}.',
  },
  renderFailure: {
    title: 'Algo deu errado',
    message: 'Não foi possível mostrar esta tela. Tudo o que você salvou continua no celular.',
  },
  launchFailure: {
    title: 'O Tideover não conseguiu iniciar',
    detail: 'Detalhe técnico: {{errorMessage}}',
  },
  openFailure: {
    title: 'Não foi possível abrir seus registros',
    message: 'Nada foi alterado. Desbloqueie o celular, veja se há espaço livre e tente de novo.',
  },
  newerFormat: {
    title: 'Atualize o Tideover',
    message: 'Seus registros foram salvos por uma versão mais nova. Atualize o app para abri-los.',
  },
  rebuild: {
    title: 'Conferindo seus registros',
    message: 'Seus números aparecem assim que terminar.',
    progress: '{{percent}}% concluído',
  },
  restore: {
    title: 'Trazendo seus registros',
    message: 'Seus números aparecem assim que tudo chegar.',
    progress: '{{restoredCount, number}} de {{totalCount, number}} registros',
    failedTitle: 'Seus registros ainda não chegaram',
    rejected:
      'O servidor não os enviou, ou este celular está sem espaço. Tente de novo, ou saia e entre novamente.',
    offline:
      'O primeiro acesso em um celular precisa de internet. Vamos continuar de onde paramos.',
  },
};
