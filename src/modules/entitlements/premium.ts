interface Entitlement {
  isPremium: boolean;
  /** Epoch milliseconds; null for no expiry. */
  premiumExpiresAt: number | null;
}

/** The expiry is checked on the device too, so that premium also ends offline. */
export function isPremiumActive(
  { isPremium, premiumExpiresAt }: Entitlement,
  now: number,
): boolean {
  return isPremium && (premiumExpiresAt === null || now < premiumExpiresAt);
}
