import { percentOf } from '../money';
import { policy } from '../policy';
import type { Booking } from '../records/trips';
import { HOUR } from '../time';

/** Hours started past the booked end, with those from before any extension. */
export const lateHoursAt = (booking: Booking, time: number) =>
  booking.lateHoursCarried +
  Math.max(0, Math.ceil((time - booking.end) / HOUR));

export const lateFee = ({ priceHour }: { priceHour: number }, hours: number) =>
  percentOf(priceHour * hours, policy.lateRatePercent);

/** When that many late hours run out, and the next one starts. */
export const lateHoursEnd = (booking: Booking, hours: number) =>
  booking.end + (hours - booking.lateHoursCarried) * HOUR;
