import type * as en from '../en/paywall';

export const paywall: typeof en.paywall = {
  title: 'Tideover Premium',
  reasons: {
    general: 'Veja mais longe, para trás e para a frente, com todas as suas fontes de renda.',
    streams: 'Você já usou as duas fontes grátis. Adicione quantas tiver.',
    history: 'Seus lançamentos com mais de 90 dias estão guardados. O Premium volta a mostrá-los.',
    cashFlow: 'O plano grátis mostra três meses. Veja seis ou doze lado a lado.',
    trends: 'Veja como sua renda e seus gastos variam ao longo do ano.',
    projections: 'Veja o que os próximos 60 e 90 dias podem render.',
    smartTax: 'Em vez de adivinhar, comece com uma alíquota para o Brasil ou a Índia.',
    forecast: 'O plano grátis vê 30 dias à frente. Veja um aperto chegando com 60 ou 90 dias.',
    sustainableSalary: 'Descubra quanto você pode se pagar todo mês, inclusive nos fracos.',
    taxSummary: 'Tenha todo o seu ano fiscal em uma página.',
  },
  benefits: {
    streams: { title: 'Fontes ilimitadas', detail: 'Cada cliente, plataforma e freela' },
    history: { title: 'Histórico ilimitado', detail: 'Tudo com mais de 90 dias volta' },
    sustainableSalary: { title: 'Salário estável', detail: 'Quanto você pode se pagar por mês' },
    forecast: { title: 'Previsão mais longa', detail: 'Dia a dia, por 60 ou 90 dias' },
    projections: {
      title: 'Projeções de 60 e 90 dias',
      detail: 'Com seu pior e seu melhor período',
    },
    trends: { title: 'Tendências e fluxo de caixa', detail: 'Seis e doze meses lado a lado' },
    smartTax: { title: 'Imposto Inteligente', detail: 'Alíquotas para Brasil e Índia' },
    taxSummary: { title: 'Resumo do ano fiscal', detail: 'Renda, gastos e imposto em uma página' },
  },
  loadingPrice: 'Buscando o preço',
  subscribe: 'Assinar',
  subscribeFor: 'Assinar por {{price}}/mês',
  restore: 'Restaurar compra',
  restoring: 'Procurando sua compra',
  renewal: 'Renova todo mês até você cancelar na loja.',
  renewalDetails:
    'A cobrança é feita na sua conta da loja ao confirmar, e de novo a cada mês, a menos que você cancele pelo menos 24 horas antes. Se o Premium terminar, nada é excluído.',
  terms: 'Termos',
  privacy: 'Privacidade',
  unlocked: 'Premium ativado. Obrigado!',
  notices: {
    offline: 'Você está sem internet. Conecte-se para assinar ou restaurar uma compra.',
    storeUnavailable: 'A loja não está respondendo. Veja se você entrou nela e tente de novo.',
    pending:
      'Seu pagamento aguarda aprovação. O Premium é ativado sozinho quando ele for aprovado.',
    cancelled: 'Compra cancelada. Nada foi cobrado.',
    purchaseFailed: 'A compra não foi concluída. Confira a forma de pagamento e tente de novo.',
    verificationUnavailable:
      'A loja registrou sua compra, mas ainda não conseguimos confirmá-la. Tentar de novo não gera outra cobrança.',
    receiptRejected:
      'Não conseguimos confirmar esta compra com a loja. Se houve cobrança, toque em Restaurar compra ou peça reembolso à loja.',
    ownedByAnotherAccount:
      'Esta assinatura é de outra conta do Tideover. Entre com o e-mail daquela conta para usá-la.',
    nothingToRestore: 'Nenhuma assinatura ativa foi encontrada na conta da loja deste celular.',
    entitled: 'Sua compra está confirmada. O Premium é ativado assim que este celular sincronizar.',
  },
};
