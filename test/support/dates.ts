/** Ahead of the real clock, which is the one that the rules read. */
export const YEAR = new Date().getUTCFullYear() + 1;

/** A time in June of that year, on San Francisco's clocks. */
export const june = (day, hour) => Date.UTC(YEAR, 5, day, hour + 7);

/**
 * Every journey starts here, far from a midnight, a month's end or a change of
 * the clocks. For half an hour the app suggests a trip from 09:00 to 12:00.
 */
export const MORNING = june(2, 7);

export const CARD_EXPIRY = `12${(YEAR + 3) % 100}`;
