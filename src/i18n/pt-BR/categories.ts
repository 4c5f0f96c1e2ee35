import type * as en from '../en/categories';

export const categories: typeof en.categories = {
  title: 'Categorias',
  add: 'Nova categoria',
  edit: 'Editar categoria',
  unnamed: 'Sua categoria',
  name: 'Nome',
  namePlaceholder: 'Como Pets ou Software',
  icon: 'Ícone',
  color: 'Cor',
  colors: {
    violet: 'Violeta',
    blue: 'Azul',
    teal: 'Turquesa',
    green: 'Verde',
    amber: 'Âmbar',
    orange: 'Laranja',
    rose: 'Cereja',
    pink: 'Rosa',
    slate: 'Cinza',
  },
  save: 'Salvar categoria',
  monthCount_one: '{{count, number}} despesa neste mês',
  monthCount_other: '{{count, number}} despesas neste mês',
  noneThisMonth: 'Nada neste mês',
  deleteMessage: 'As despesas dela são mantidas e ficam “Sem categoria”.',
  emptyTitle: 'Nenhuma categoria',
  emptyMessage:
    'Crie uma para ver para onde vai seu dinheiro. Até lá, as despesas ficam “Sem categoria”.',
};
