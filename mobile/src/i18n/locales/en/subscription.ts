export const subscription = {
  trialTitle_one: '{{count}} day left\nin your trial',
  trialTitle_other: '{{count}} days left\nin your trial',
  expiredTitle: 'Subscribe to\nkeep editing',
  expiredMessage: 'Your trial or subscription has ended.',
  renewalCheckTitle: 'Connect to confirm your subscription',
  renewalCheckMessage:
    'Tinlet hasn’t been able to check your renewal. Go online for a moment to keep editing. Until then you can read, share and export everything.',
  activeTitle: 'You’re subscribed',
  trialProgress: 'Trial used',
  benefits: {
    stash: 'Keep your stash and lists up to date',
    builds: 'Plan builds with photos and a diary',
    copy: 'A safe second copy of every file',
  },
  periods: { year: 'Yearly', month: 'Monthly' },
  renewals: { year: 'Renews every year', month: 'Renews every month' },
  renewalNote: 'A subscription renews automatically until you cancel it in the store.',
  readOnlyNote:
    'Without a subscription you can still read, share and export everything you entered.',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  productsUnavailableTitle: 'Prices couldn’t be loaded',
  productsUnavailableMessage: 'The store didn’t answer. Check your connection.',
  terms: 'Terms',
  privacy: 'Privacy',
  thanks: 'Thank you for subscribing',
  outcomes: {
    pending:
      'Your purchase is waiting for approval. Tinlet unlocks as soon as the store confirms it.',
    refused: 'The store couldn’t complete that. Check your store account and try again.',
    nothingToRestore: 'No active subscription was found for this store account.',
    otherAccount: 'This subscription belongs to another Tinlet account. Sign in with that one.',
    invalid: 'The store’s receipt couldn’t be accepted. Try Restore purchases.',
    unconfirmed:
      'Your purchase is safe with the store, but we couldn’t confirm it yet. We’ll try again automatically.',
  },
};
