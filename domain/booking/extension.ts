import { busySpans, type Schedule } from '../availability';
import { licenceProblem } from '../licence';
import { policy } from '../policy';
import { hostShareOf, quoteTrip, serviceFeeOf } from '../pricing';
import type { Licence } from '../records/people';
import type { Booking } from '../records/trips';
import type { Refusal } from '../refusal';
import { HOUR } from '../time';
import { lateHoursAt, lateHoursEnd } from './lateness';

/**
 * A new end must be later than `after` and no later than `latest`. Late hours
 * that have started are already owed, so an extension begins where they stop.
 */
export function extensionRange(booking: Booking, car: Schedule, now: number) {
  const longest = booking.start + policy.longestTrip;
  const withoutThisTrip = {
    ...car,
    booked: car.booked.filter(span => span.start !== booking.start),
    dueBack: null,
  };
  const [next] = busySpans(
    withoutThisTrip,
    { start: booking.end, end: longest },
    now,
  );
  return {
    after: lateHoursEnd(booking, lateHoursAt(booking, now)),
    latest: Math.max(booking.end, next?.start ?? longest),
  };
}

export function extensionRefusal(
  booking: Booking,
  car: Schedule,
  licence: Licence | null,
  end: number,
  now: number,
): Refusal | null {
  const { after, latest } = extensionRange(booking, car, now);
  if (end <= after) {
    return { code: 'notLater' };
  }
  if (end - booking.start > policy.longestTrip) {
    return { code: 'tooLong' };
  }
  const code =
    end > latest ? 'carBusy' : licenceProblem(licence, end, booking.timezone);
  return code && { code };
}

/** Reprices the whole trip at its own rates, and charges only the rise. */
export function quoteExtension(booking: Booking, end: number, now: number) {
  const lateHours = lateHoursAt(booking, now);
  const whole = quoteTrip(booking, {
    start: booking.start,
    end: end - lateHours * HOUR,
  });
  const subtotal = Math.max(0, whole.subtotal - booking.subtotal);
  const serviceFee = serviceFeeOf(subtotal);
  const hostShare = hostShareOf(subtotal);
  const { mode, days, hours } =
    whole.subtotal < booking.subtotal ? booking : whole;
  return {
    subtotal,
    serviceFee,
    total: subtotal + serviceFee,
    hostShare,
    /** The booking's terms once extended. */
    terms: {
      end,
      mode,
      days,
      hours,
      subtotal: booking.subtotal + subtotal,
      serviceFee: booking.serviceFee + serviceFee,
      total: booking.total + subtotal + serviceFee,
      hostEarnings: booking.hostEarnings + hostShare,
      offsetKgCo2: quoteTrip(booking, { start: booking.start, end })
        .offsetKgCo2,
      lateHours,
      lateHoursCarried: lateHours,
    },
  };
}
