/** Value ranges shared by forms and record schemas. firestore.rules enforces the same ranges. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;
/** An adjustment is a difference between two sums, so it can exceed one typed amount. */
export const MAX_ADJUSTMENT_MINOR = 1_000_000_000_000_000;
export const BPS_PER_UNIT = 10_000;
export const MAX_TAX_RATE_BPS = 6_000;
export const MIN_EMERGENCY_SHARE_BPS = 100;
export const MIN_HOURS_HUNDREDTHS = 25;
export const MAX_HOURS_HUNDREDTHS = 2_400;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
