export const app = {
  tabs: { Home: 'Home', Calendar: 'Calendar', Runway: 'Runway', Activity: 'Activity' },
  addEntry: 'Add an entry',
  signOut: 'Sign out',
  signOutDialog: {
    title: 'Sign out?',
    message: 'Your records stay in your account. Sign in with {{email}} to see them again.',
    accountMissing:
      'This account is no longer on the server. If it was deleted, you cannot open these records again after signing out, so export them first.',
    unsynced_one:
      '{{count, number}} change has not synced yet. It stays on this phone and syncs when you next sign in here with {{email}}.',
    unsynced_other:
      '{{count, number}} changes have not synced yet. They stay on this phone and sync when you next sign in here with {{email}}.',
  },
  renderFailure: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Everything you saved is still on your phone.',
  },
  launchFailure: {
    title: 'Tideover could not start',
    detail: 'Technical detail: {{errorMessage}}',
  },
  openFailure: {
    title: 'Your records could not be opened',
    message:
      'Nothing has been changed. Unlock your phone, check that it has free storage, and try again.',
  },
  newerFormat: {
    title: 'Update Tideover',
    message: 'Your records were saved by a newer version. Update the app to open them.',
  },
  rebuild: {
    title: 'Checking your records',
    message: 'Your figures appear as soon as this is done.',
    progress: '{{percent}}% done',
  },
  restore: {
    title: 'Bringing in your records',
    message: 'Your figures appear as soon as everything is here.',
    progress: '{{restoredCount, number}} of {{totalCount, number}} records',
    failedTitle: 'Your records are not here yet',
    rejected:
      'The server did not hand them over, or this phone is out of storage. Try again, or sign out and in again.',
    offline:
      'The first sign-in on a phone needs a connection. We will carry on from where we stopped.',
  },
};
