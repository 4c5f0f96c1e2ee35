const DAY_MS = 24 * 60 * 60 * 1000;

export const APPLICATION_ID = 'com.tideover.app';
export const PRODUCT_ID = 'tideover.premium.monthly';

export const YESTERDAY = Date.now() - DAY_MS;
export const NEXT_WEEK = Date.now() + 7 * DAY_MS;
export const NEXT_MONTH = Date.now() + 30 * DAY_MS;

export const FREE = { isPremium: false, premiumExpiresAt: null };
export const PREMIUM_UNTIL_NEXT_WEEK = { isPremium: true, premiumExpiresAt: NEXT_WEEK };
export const PREMIUM_UNTIL_NEXT_MONTH = { isPremium: true, premiumExpiresAt: NEXT_MONTH };
