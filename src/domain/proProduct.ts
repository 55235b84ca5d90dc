/** The id of the one-time product in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_ID = 'coldwright_pro';

/** A user who acquired the app before this date paid for it, and gets Pro without a purchase. */
export const PRO_RELEASE_DATE = '2027-01-01';

/**
 * The lower bound for Android's install time, which follows the device clock: an earlier value
 * comes from a wrong clock, not from a purchase.
 */
export const FIRST_RELEASE_DATE = '2020-01-01';
