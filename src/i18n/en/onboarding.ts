export const onboarding = {
  step: '{{step}} of {{stepCount}}',
  finish: 'Finish',
  skip: 'Skip for now',
  currency: {
    title: 'Which currency\nare you paid in?',
    intro: 'Every amount in Tideover uses it.',
  },
  balance: {
    title: 'What do you\nhave today?',
    intro: 'Add up your accounts and cash. A rough figure is fine; you can correct it later.',
  },
  tax: {
    title: 'Put tax aside\nas you earn',
    intro: 'This share of each payment is held back, so the tax bill is never a surprise.',
  },
  emergency: {
    title: 'Build a cushion,\nbit by bit',
    intro: 'A share of each payment is held back until you reach your goal.',
  },
};
