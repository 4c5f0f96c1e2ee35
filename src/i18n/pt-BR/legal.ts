import type * as en from '../en/legal';

export const legal: typeof en.legal = {
  terms: {
    title: 'Termos de uso',
    summary:
      'O Tideover faz cálculos com os números que você digita. As decisões continuam sendo suas.',
    sections: {
      service: {
        heading: 'O que é o Tideover',
        body: 'O Tideover é uma ferramenta de orçamento. Não é um banco, não tem ligação com o seu e nunca guarda nem movimenta dinheiro. O imposto e a reserva que ele mostra como separados ficam nas suas próprias contas.',
      },
      estimates: {
        heading: 'Estimativas, não orientação',
        body: 'Cada número é tão completo quanto os seus lançamentos. Fôlego, projeções, salário estável e alíquotas do Imposto Inteligente são estimativas, e nada disso é orientação tributária ou financeira. Você é responsável pelo que gasta e pelo imposto que deve.',
      },
      account: {
        heading: 'Sua conta',
        body: 'Você entra com um código enviado ao seu e-mail, então quem puder ler essa caixa de entrada pode abrir sua conta. Mantenha-a segura e não tente acessar registros de outras pessoas nem prejudicar o serviço.',
      },
      records: {
        heading: 'Seus registros',
        body: 'O que você registra é seu, e você pode exportar seus lançamentos em qualquer plano. Uma alteração não sincronizada existe só no celular em que foi feita e se perde se você remover o app antes.',
      },
      subscription: {
        heading: 'Premium',
        body: 'O Premium é uma assinatura mensal para uma conta, vendida pela App Store ou pelo Google Play pelo preço mostrado antes da compra. Ela se renova até você cancelar na loja, pelo menos 24 horas antes da próxima renovação. A loja cuida de pagamentos e reembolsos.',
      },
      ending: {
        heading: 'Quando algo termina',
        body: 'Quando o Premium termina, seus recursos são bloqueados e os lançamentos antigos ficam ocultos, mas nada é excluído. Você pode excluir sua conta em Configurações a qualquer momento. Excluí-la, ou remover o app, não cancela a assinatura.',
      },
      availability: {
        heading: 'Sem garantias',
        body: 'A sincronização pode ficar indisponível e o celular pode atrasar ou bloquear um lembrete, então não dependa só dele para pagar uma conta. Nada aqui limita os direitos que a lei do consumidor dá a você.',
      },
      contact: {
        heading: 'Dúvidas',
        body: 'Use o contato do desenvolvedor na página do Tideover na App Store ou no Google Play.',
      },
    },
  },
  privacy: {
    title: 'Privacidade',
    summary:
      'Sem conexão com banco, sem anúncios e sem rastreamento. Seus registros são usados para o app funcionar.',
    sections: {
      collected: {
        heading: 'O que é armazenado',
        body: 'Seu e-mail, um identificador de conta e o que você registra: lançamentos e suas notas, fontes, contas a pagar, recebimentos previstos, categorias, reservas e configurações. Se você assinar, também o identificador da assinatura na loja e a data em que ela expira. O Tideover nunca vê seu cartão.',
      },
      location: {
        heading: 'Onde fica guardado',
        body: 'Criptografado no seu celular, e na sua conta no Firebase, do Google, para que possa ser sincronizado e restaurado. O envio é criptografado, e nenhum outro usuário pode ler. Não há criptografia de ponta a ponta, então quem opera o serviço consegue acessar.',
      },
      signIn: {
        heading: 'Acesso',
        body: 'Um código vale por 10 minutos e é armazenado só de forma embaralhada. Para limitar abusos, os pedidos são contados por formas embaralhadas do seu e-mail e do seu endereço de rede. As contagens expiram em no máximo um dia. Os logs do servidor podem incluir seu endereço de rede.',
      },
      processors: {
        heading: 'Quem mais trata os dados',
        body: 'O Google hospeda contas e registros. Um provedor de e-mail entrega seus códigos de acesso. Quando você assina, a Apple ou o Google processa o pagamento e recebe o identificador da sua conta. Nada é vendido, e o app não tem publicidade nem análise de uso.',
      },
      device: {
        heading: 'Lembretes e exportações',
        body: 'Os lembretes são criados no seu celular e podem mostrar nomes e valores de contas na tela de bloqueio. Uma exportação é um arquivo sem criptografia que vai só para onde você enviar.',
      },
      deletion: {
        heading: 'Alterar e excluir',
        body: 'Você pode editar ou exportar seus lançamentos a qualquer momento. Um registro que você exclui fica na sua conta, marcado como excluído, para que seus outros celulares também o removam. Excluir a conta apaga tudo do servidor e daquele celular. Um backup do servidor pode manter uma cópia até expirar.',
      },
      otherDevices: {
        heading: 'Cópias nos seus celulares',
        body: 'Ao sair, uma cópia criptografada fica no celular para o próximo acesso. Depois de excluir sua conta, remova o app dos outros celulares para apagar a cópia deles.',
      },
      contact: {
        heading: 'Dúvidas',
        body: 'Use o contato do desenvolvedor na página do Tideover na App Store ou no Google Play.',
      },
    },
  },
};
