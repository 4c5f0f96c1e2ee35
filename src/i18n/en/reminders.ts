export const reminders = {
  title: 'Reminders',
  billReminders: { title: 'Bill reminders', hint: '{{time}} the day before' },
  eveningRecap: { title: 'Evening recap', hint: '{{time}} every day' },
  denied: 'Allow notifications on this phone, then try again.',
  openSettings: 'Open settings',
  permissionNeeded:
    'Your account has reminders on, but this phone has not allowed them. Switch one on to get them here.',
  notifications: {
    bill: '{{name}} ({{amount}}) is due tomorrow.',
    recap: 'You spent {{amount}} today.',
    emptyRecap: 'You spent {{amount}} today. Anything to add?',
  },
};
