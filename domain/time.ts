export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const QUARTER_HOUR = 15 * MINUTE;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch milliseconds; the start is inside the span and the end is not. */
export type Span = { start: number; end: number };

export const overlaps = (a: Span, b: Span) =>
  a.start < b.end && b.start < a.end;

export const nextQuarterHour = (time: number) =>
  Math.ceil(time / QUARTER_HOUR) * QUARTER_HOUR;
