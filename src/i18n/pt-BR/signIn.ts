import type * as en from '../en/signIn';

export const signIn: typeof en.signIn = {
  headline: 'Renda incerta.\nUm número certo.',
  intro:
    'Saiba quanto está livre para gastar depois de contas, impostos e reserva. Sem conectar seu banco.',
  email: 'E-mail',
  emailPlaceholder: 'voce@example.com',
  requestCode: 'Receber código por e-mail',
  sameStep: 'Primeira vez ou não, o passo é o mesmo.',
  codeTitle: 'Confira seu e-mail',
  codeSent: 'Enviamos um código de 6 dígitos para <email/>. Ele vale por 10 minutos.',
  code: 'Código de acesso',
  submit: 'Entrar',
  resend: 'Enviar novo código',
  resendIn: 'Enviar novo código em {{seconds}} s',
  spamHint: 'Não chegou? Olhe na pasta de spam.',
  errors: {
    invalidEmail: 'Confira o endereço. Ele deve ser como voce@example.com.',
    incompleteCode: 'Digite os 6 dígitos.',
    rateLimited: 'Muitos códigos foram pedidos. Espere um pouco e tente de novo.',
    deliveryFailed: 'Não conseguimos enviar o e-mail. Confira o endereço e tente de novo.',
    wrongCode: 'O código não confere. Veja o e-mail mais recente ou peça um novo.',
    expiredCode: 'Esse código expirou. Peça um novo.',
    tooManyAttempts: 'Muitas tentativas erradas. Peça um novo código.',
    timeout: 'Demorou demais. Tente de novo.',
    unavailable: 'Não conseguimos acessar o Tideover. Confira a conexão e tente de novo.',
  },
};
