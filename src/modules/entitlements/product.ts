/** The auto-renewing subscription's id in App Store Connect and in the Play Console. */
export const PREMIUM_PRODUCT_ID = 'tideover.premium.monthly';
