/** Lateness below this is no delay: nothing shows and nothing moves. */
export const MIN_DELAY_MIN = 5;

/** Lateness above this is a stuck record, and a sailing this far past its time has gone. */
export const MAX_DELAY_MIN = 90;
