import type * as en from '../en/platform';

export const platform: typeof en.platform = {
  datePickerTitle: 'Escolha uma data',
  reminderChannelName: 'Lembretes',
};
