/** Donations and campaign goals are multiples of this many points. */
export const DONATION_STEP = 100;
