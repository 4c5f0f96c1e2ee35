import type * as en from '../en/activity';

export const activity: typeof en.activity = {
  segmentsLabel: 'O que mostrar',
  segments: { entries: 'Extrato', streams: 'Fontes', bills: 'Contas' },
  add: { entries: 'Novo lançamento', streams: 'Adicionar fonte', bills: 'Adicionar conta' },
  search: 'Buscar no extrato',
  searching: 'Buscando',
  matchCount_one: '{{count, number}} resultado',
  matchCount_other: '{{count, number}} resultados',
  filter: {
    title: 'Filtrar lançamentos',
    remove: 'Remover o filtro {{name}}',
    sections: { type: 'Tipo', stream: 'Fonte', category: 'Categoria' },
    types: {
      all: 'Tudo',
      payment: 'Recebimentos',
      expense: 'Despesas',
      nonEntry: 'Reservas e ajustes',
    },
    noStream: 'Sem fonte',
  },
  empty: {
    title: 'Nenhum lançamento ainda',
    message: 'Cada recebimento e despesa que você lançar aparece aqui, dia a dia.',
    action: 'Fazer um lançamento',
  },
  noMatch: {
    title: 'Nada encontrado',
    message: 'Você pode buscar por fonte, categoria, nota ou valor.',
    action: 'Mostrar tudo',
  },
  locked: {
    title: 'Lançamentos antigos estão ocultos',
    message:
      'O plano grátis mostra os últimos 90 dias. Os mais antigos estão guardados e ainda contam nos seus números.',
    searchMessage: 'O plano grátis busca só nos últimos 90 dias.',
    action: 'Liberar todo o histórico',
  },
};
