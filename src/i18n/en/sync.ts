export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  signInAgain: 'Sign in again',
  deleteHere: 'Delete it here too',
  details: 'Details',
  lastSynced: 'Last synced',
  waitingChanges: 'Waiting to sync',
  noChanges: 'nothing',
  changes_one: '{{count, number}} change',
  changes_other: '{{count, number}} changes',
  footnote: 'Everything is saved on this phone first, so Tideover works without a connection.',
  elapsed: {
    never: 'not yet',
    justNow: 'just now',
    minutes_one: '{{count, number}} minute ago',
    minutes_other: '{{count, number}} minutes ago',
    hours_one: '{{count, number}} hour ago',
    hours_other: '{{count, number}} hours ago',
    days_one: '{{count, number}} day ago',
    days_other: '{{count, number}} days ago',
  },
  summary: {
    synced: 'synced {{when}}',
    waiting_one: '{{count, number}} change waiting',
    waiting_other: '{{count, number}} changes waiting',
    syncing: 'syncing',
    offline: 'offline',
    paused: 'sync paused',
  },
  titles: {
    synced: 'Everything is synced',
    waiting: 'Syncing',
    offline: 'Offline',
    paused: 'Sync paused',
    accountMissing: 'Account not found',
  },
  messages: {
    synced: 'Your records are in your account. Sign in on any phone to see them.',
    waiting: 'Your latest changes are saved here and on their way to your account.',
    offline:
      'Tideover cannot reach your account right now. Carry on as usual: syncing starts again by itself.',
    refused:
      'The server turned down a request. Your changes are safe on this phone. If trying again does not help, update Tideover.',
    sessionExpired:
      'Your sign-in has expired. Your changes are safe on this phone, and will sync once you sign in again.',
    storageFull: 'This phone is out of storage. Free some space, then try again.',
    accountMissing:
      'This account is no longer on the server. It was probably deleted on another phone. Your records are still here, and you can export them. If you did not delete it, sign in again.',
  },
  unreadable: {
    title_one: '{{count, number}} record could not be read',
    title_other: '{{count, number}} records could not be read',
    message:
      'Your figures may be missing something. Tideover looks for a good copy every day. Update the app, and check your balance to be sure.',
    dismiss: 'Dismiss',
  },
  notice: {
    offline_one: 'Offline. {{count, number}} change is saved here and will sync later.',
    offline_other: 'Offline. {{count, number}} changes are saved here and will sync later.',
    paused: 'Sync paused. Your records are safe on this phone.',
  },
};
