export const platform = {
  datePickerTitle: 'Choose a date',
  reminderChannelName: 'Reminders',
};
