import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Configurações',
  groups: {
    money: 'Dinheiro',
    data: 'Seus dados',
    display: 'Exibição',
    subscription: 'Assinatura',
    about: 'Sobre',
    account: 'Conta',
  },
  plan: {
    free: 'Plano grátis',
    premium: 'Premium',
    withSync: '{{plan}} · {{syncSummary}}',
    upgrade: 'Assinar',
    freeDetail: 'Veja o que o Premium traz',
    active: 'Ativo',
    paidUntil: 'Renova em {{date}}, ou termina nessa data se cancelado',
    manage: 'Gerenciar assinatura',
    manageDetail: 'Altere ou cancele na loja',
    storeFailure: {
      title: 'A loja não abriu',
      message: 'Abra a App Store ou o Google Play e escolha Assinaturas na sua conta.',
    },
  },
  currency: {
    title: 'Moeda',
    summary: '{{name}} ({{code}})',
    warning: 'Trocar de moeda não converte seus lançamentos. Cada valor mantém o mesmo número.',
    confirmTitle: 'Trocar para {{code}}?',
    confirmMessage:
      'Nada é convertido: {{before}} vira {{after}}, em todos os lançamentos, contas e metas.',
    confirm: 'Trocar moeda',
  },
  openingBalance: {
    summary: '{{amount}} em {{date}}',
    intro: 'O que você tinha em {{date}}, quando começou. Ao alterar, seu saldo muda junto.',
    checkInstead: 'Só o saldo de hoje está errado?',
  },
  tax: {
    summary: '{{rate}} de cada recebimento',
    replacedSummary: '{{rate}} se o Imposto Inteligente não tiver alíquota',
    intro: 'Esta parte de cada novo recebimento fica reservada. Os anteriores mantêm a alíquota.',
    replaced: 'O Imposto Inteligente está separando {{rate}} em vez desta alíquota.',
    change: 'Alterar',
    streamRates: 'Uma fonte com alíquota própria usa a dela.',
  },
  smartTax: {
    title: 'Imposto Inteligente',
    toggle: 'Usar Imposto Inteligente',
    toggleHint: 'Uma alíquota de reserva conforme sua moeda',
    rateLabel: 'Separado dos novos recebimentos',
    editManualRate: 'Alterar minha alíquota',
    summary: {
      locked: 'Para Brasil e Índia',
      off: 'Desativado',
      active: '{{rate}} de cada recebimento',
      notDownloaded: 'Aguardando alíquotas',
      noRate: 'Sem alíquota para {{currency}}',
    },
    explanation: {
      locked: 'O Imposto Inteligente faz parte do Premium, então vale a sua alíquota.',
      off: 'Vale a sua alíquota. O Imposto Inteligente tem alíquotas para Brasil (BRL) e Índia (INR).',
      active:
        'É uma estimativa inicial, não o imposto devido. Os recebimentos anteriores mantêm a alíquota.',
      notDownloaded:
        'As alíquotas de {{currency}} ainda não estão neste celular. Vale a sua até elas chegarem com uma sincronização.',
      noRate:
        'O Imposto Inteligente não tem alíquota para {{currency}} hoje, então vale a sua. Ele cobre Brasil (BRL) e Índia (INR).',
    },
    assumptionsTitle: 'Premissas do Imposto Inteligente',
    assumptions: {
      INR: 'Você é profissional autônomo no regime de tributação presumida. A alíquota equivale ao TDS sobre honorários. Com receitas de até ₹24 lakh (2,4 milhões de rupias) por ano, em geral você não deve nada e pode usar uma alíquota própria menor. O GST não está incluído.',
      BRL: 'Você é autônomo, ganha de R$\u00a03.000 a R$\u00a010.000 por mês e paga imposto de renda e INSS. O valor devido pode ficar bem acima ou abaixo desta alíquota. Se você é MEI, use sua própria alíquota e adicione o DAS mensal como conta a pagar.',
    },
  },
  emergency: {
    title: 'Reserva de emergência',
    summary: 'Meta de {{goal}} · guarda {{share}}',
    noGoal: 'Sem meta ainda',
    intro: 'Uma parte de cada novo recebimento fica guardada até você atingir a meta.',
    remove: 'Remover meta',
    lowerTitle: 'Reduzir a meta?',
    lowerMessage:
      'Sua reserva tem {{amount}} a mais que a nova meta. Esse dinheiro volta ao Livre para Gastar.',
    lowerConfirm: 'Reduzir meta',
    removeTitle: 'Remover a meta?',
    removeMessage: 'O valor de {{amount}} da sua reserva volta ao Livre para Gastar.',
    removeEmptyMessage: 'Nada mais será guardado dos seus recebimentos.',
  },
  categories: {
    title: 'Categorias',
    summary_one: '{{count, number}} categoria',
    summary_other: '{{count, number}} categorias',
  },
  balanceCheck: { title: 'Conferir meu saldo', summary: 'Acerte o Tideover com o que você tem' },
  syncSummary: 'Status e alterações pendentes',
  appearance: { title: 'Aparência', light: 'Clara', dark: 'Escura' },
  language: 'Idioma',
  system: 'Igual ao celular',
  deleteAccount: {
    title: 'Excluir conta',
    heading: 'Isso não pode ser desfeito',
    intro: 'A conta {{email}} será apagada do servidor e deste celular, junto com:',
    entries_one: '{{count, number}} lançamento',
    entries_other: '{{count, number}} lançamentos',
    entriesDetail: 'Recebimentos, despesas e suas notas',
    plans: 'Fontes e contas a pagar',
    plansDetail: 'Com recebimentos previstos e lembretes',
    reserves: 'Reservas e configurações',
    reservesDetail: 'Imposto, emergência e categorias',
    subscription:
      'A assinatura não é cancelada com a conta. Ela continua na loja até você cancelar por lá.',
    before: 'Antes de ir',
    otherPhones:
      'Outros celulares param de sincronizar. Remova o Tideover deles para apagar a cópia.',
    submit: 'Excluir minha conta',
    deleting: 'Excluindo sua conta',
    confirmTitle: 'Excluir sua conta?',
    confirmMessage:
      'Todos os registros de {{email}} são apagados para sempre. Se você tem assinatura, ela continua se renovando até você cancelar na loja.',
    confirm: 'Excluir para sempre',
    failure:
      'Não conseguimos confirmar a exclusão, então nada foi removido deste celular. Confira a conexão e tente de novo para concluir.',
    deleted: 'Sua conta foi excluída',
    localFailure:
      'Não foi possível apagar a cópia criptografada neste celular. Remova o app para apagá-la.',
  },
};
