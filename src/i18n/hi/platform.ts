import type * as en from '../en/platform';

export const platform: typeof en.platform = {
  datePickerTitle: 'तारीख चुनें',
  reminderChannelName: 'रिमाइंडर',
};
