import type * as en from '../en/reminders';

export const reminders: typeof en.reminders = {
  title: 'Lembretes',
  billReminders: { title: 'Lembretes de contas', hint: 'Na véspera, às {{time}}' },
  eveningRecap: { title: 'Resumo da noite', hint: 'Todo dia, às {{time}}' },
  denied: 'Permita notificações neste celular e tente de novo.',
  openSettings: 'Abrir configurações',
  permissionNeeded:
    'Sua conta tem lembretes ativados, mas este celular não os permitiu. Ative um para recebê-los aqui.',
  notifications: {
    bill: '{{name}} ({{amount}}) vence amanhã.',
    recap: 'Você gastou {{amount}} hoje.',
    emptyRecap: 'Você gastou {{amount}} hoje. Algo para lançar?',
  },
};
