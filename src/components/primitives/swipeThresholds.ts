/** A drag that first moves this far vertically is left to the scroll view. */
export const ACTIVATION_DISTANCE = 14;
/** A short flick counts as the distance that it would cover in this time. */
export const FLICK_SECONDS = 0.1;
