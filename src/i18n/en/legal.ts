export const legal = {
  terms: {
    title: 'Terms of use',
    summary: 'Tideover does arithmetic on the figures you type. The decisions stay yours.',
    sections: {
      service: {
        heading: 'What Tideover is',
        body: 'Tideover is a budgeting tool. It is not a bank, has no link to yours, and never holds or moves money. Tax and savings that it shows as held stay in your own accounts.',
      },
      estimates: {
        heading: 'Estimates, not advice',
        body: 'Every figure is only as complete as your entries. Runway, projections, steady pay and Smart Tax rates are estimates, and none is tax or financial advice. You are responsible for what you spend and for the tax you owe.',
      },
      account: {
        heading: 'Your account',
        body: 'You sign in with a code sent to your email, so anyone who can read that inbox can open your account. Keep it secure, and do not try to reach other people’s records or disrupt the service.',
      },
      records: {
        heading: 'Your records',
        body: 'What you enter is yours, and you can export your entries on any plan. A change that has not synced exists only on the phone where you made it, and is lost if you remove the app first.',
      },
      subscription: {
        heading: 'Premium',
        body: 'Premium is a monthly subscription for one account, sold by the App Store or Google Play at the price shown before you buy. It renews until you cancel in the store, at least 24 hours before the next renewal. The store handles payments and refunds.',
      },
      ending: {
        heading: 'When something ends',
        body: 'When Premium ends, its features lock and older entries are hidden, but nothing is deleted. You can delete your account in Settings at any time. Deleting it, or removing the app, does not cancel a subscription.',
      },
      availability: {
        heading: 'No guarantees',
        body: 'Sync can be unavailable and your phone can delay or block a reminder, so do not rely on one alone to pay a bill. Nothing here limits the rights that consumer law gives you.',
      },
      contact: {
        heading: 'Questions',
        body: 'Use the developer contact on Tideover’s page in the App Store or Google Play.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    summary: 'No bank connection, no ads and no tracking. Your records are used to run the app.',
    sections: {
      collected: {
        heading: 'What is stored',
        body: 'Your email address, an account id, and what you enter: entries and their notes, streams, bills, expected payments, categories, reserves and settings. If you subscribe, also the store’s id for the subscription and when it runs out. Tideover never sees your card.',
      },
      location: {
        heading: 'Where it is kept',
        body: 'Encrypted on your phone, and in your account on Google’s Firebase so that it can sync and be restored. It travels encrypted, and no other user can read it. It is not end-to-end encrypted, so those who run the service are able to access it.',
      },
      signIn: {
        heading: 'Signing in',
        body: 'A code is valid for 10 minutes and is stored only in scrambled form. To limit abuse, requests are counted against scrambled forms of your email and network address. The counts expire after a day at most. Server logs can include your network address.',
      },
      processors: {
        heading: 'Who else handles it',
        body: 'Google hosts accounts and records. An email provider delivers your sign-in codes. When you subscribe, Apple or Google takes the payment and receives your account id. Nothing is sold, and the app has no advertising or analytics.',
      },
      device: {
        heading: 'Reminders and exports',
        body: 'Reminders are created on your phone, and can show bill names and amounts on its lock screen. An export is an unencrypted file that goes only where you send it.',
      },
      deletion: {
        heading: 'Changing and deleting',
        body: 'You can edit or export your entries at any time. A record that you delete stays in your account, marked as deleted, so that your other phones remove it too. Deleting your account erases all of it from the server and from that phone. A server backup can hold a copy until it expires.',
      },
      otherDevices: {
        heading: 'Copies on your phones',
        body: 'Signing out leaves an encrypted copy on the phone for your next sign-in. After you delete your account, remove the app from any other phone to erase its copy.',
      },
      contact: {
        heading: 'Questions',
        body: 'Use the developer contact on Tideover’s page in the App Store or Google Play.',
      },
    },
  },
};
