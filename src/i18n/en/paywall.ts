export const paywall = {
  title: 'Tideover Premium',
  reasons: {
    general: 'See further back and further ahead, with every stream you earn from.',
    streams: 'You have used both free streams. Add as many as you earn from.',
    history: 'Your entries older than 90 days are safe. Premium brings them back into view.',
    cashFlow: 'Free shows three months. See six or twelve side by side.',
    trends: 'See how your income and spending move over the year.',
    projections: 'See what the next 60 and 90 days could bring in.',
    smartTax: 'Start from a set-aside rate for India or Brazil instead of a guess.',
    forecast: 'Free looks 30 days ahead. See a lean stretch coming 60 or 90 days out.',
    sustainableSalary: 'Find out what you could pay yourself every month, lean ones included.',
    taxSummary: 'Have your whole tax year on one page.',
  },
  benefits: {
    streams: { title: 'Unlimited streams', detail: 'Every client, platform and gig' },
    history: { title: 'Unlimited history', detail: 'Everything older than 90 days comes back' },
    sustainableSalary: { title: 'Steady pay', detail: 'What you can pay yourself each month' },
    forecast: { title: 'A longer look ahead', detail: 'Day by day, for 60 or 90 days' },
    projections: {
      title: '60- and 90-day projections',
      detail: 'With your leanest and best range',
    },
    trends: { title: 'Trends and long cash flow', detail: 'Six and twelve months side by side' },
    smartTax: { title: 'Smart Tax', detail: 'Set-aside rates for India and Brazil' },
    taxSummary: { title: 'Tax-year summary', detail: 'Income, spending and tax on one page' },
  },
  loadingPrice: 'Getting the price',
  subscribe: 'Subscribe',
  subscribeFor: 'Subscribe for {{price}} a month',
  restore: 'Restore purchase',
  restoring: 'Looking for your purchase',
  renewal: 'Renews monthly until you cancel in the store.',
  renewalDetails:
    'Your store account is charged when you confirm, and again each month unless you cancel at least 24 hours before. If Premium ends, nothing is deleted.',
  terms: 'Terms',
  privacy: 'Privacy',
  unlocked: 'Premium is on. Thank you!',
  notices: {
    offline: 'You are offline. Connect to subscribe or restore a purchase.',
    storeUnavailable:
      'The store is not answering. Check that you are signed in to it and try again.',
    pending: 'Your payment is waiting for approval. Premium turns on by itself when it clears.',
    cancelled: 'Purchase cancelled. You were not charged.',
    purchaseFailed: 'The purchase did not go through. Check your payment method and try again.',
    verificationUnavailable:
      'The store has your purchase, but we could not confirm it yet. Trying again will not charge you twice.',
    receiptRejected:
      'We could not confirm this purchase with the store. If you were charged, choose Restore purchase or ask the store for a refund.',
    ownedByAnotherAccount:
      'This subscription belongs to another Tideover account. Sign in with that account’s email to use it.',
    nothingToRestore: 'No active subscription was found for this phone’s store account.',
    entitled: 'Your purchase is confirmed. Premium turns on as soon as this phone syncs.',
  },
};
