/** A calendar date as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type IsoDate = string;

/** A calendar month as `YYYY-MM`. */
export type IsoMonth = string;
