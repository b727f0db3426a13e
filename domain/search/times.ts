import { policy } from '../policy';
import { HOUR, MINUTE, nextQuarterHour, type Span } from '../time';

const TIME_TO_PAY = 5 * MINUTE;

/** The same times, or the closest to them that still give enough notice. */
export function soonestBookable(times: Span, now: number): Span {
  const earliest = nextQuarterHour(now + policy.notice + TIME_TO_PAY);
  const start = Math.max(times.start, earliest);
  return { start, end: Math.max(times.end, start + HOUR) };
}

/**
 * The renter's choice. Once its start is too soon, the start moves on and the
 * end stays. When no trip is left in it, or none was chosen: three hours, soon.
 */
export function timesToSearch(chosen: Span | null, now: number): Span {
  const earliest = now + policy.notice;
  if (chosen) {
    const left =
      chosen.start < earliest ? soonestBookable(chosen, now) : chosen;
    if (left.end === chosen.end) {
      return left;
    }
  }
  const start = Math.ceil(earliest / HOUR + 0.5) * HOUR;
  return { start, end: start + 3 * HOUR };
}
