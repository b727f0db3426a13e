import { isLatenessWaived } from '../claims/claim';
import { drivingProblem } from '../licence';
import { policy } from '../policy';
import type { Readings } from '../records/cars';
import type { Payment } from '../records/payments';
import type { Booking, Evidence } from '../records/trips';
import { deadlines } from './deadlines';
import { quoteExtension } from './extension';
import { lateFee, lateHoursAt, lateHoursEnd } from './lateness';
import { move, type Situation } from './row';

const lateCharge = (_before: Booking, after: Booking) =>
  lateFee(after, after.lateHours);

const lateHour = ({ waived }: { waived: boolean }) =>
  move({
    from: ['active'],
    by: 'system',
    dueAt: booking => lateHoursEnd(booking, booking.lateHours) + 1,
    guard: ({ booking }) =>
      isLatenessWaived(booking) === waived ? null : 'tripChanged',
    change: ({ booking, now }) => ({
      lateHours: lateHoursAt(booking, now),
      remindedFor: now,
    }),
  });

const soonAfterCheckIn = ({ booking, now }: Situation, wait: number) =>
  now <= (booking.checkIn?.at ?? 0) + wait;

const reminderTimes = (booking: Booking) =>
  policy.returnReminders
    .map(before => booking.end - before)
    .filter(time => time > Math.max(booking.remindedFor, booking.start));

const complete = ({ booking, now }: Situation) => ({
  completedAt: now,
  lateHours: lateHoursAt(booking, now),
  awaitsHostReview: true,
});

const lockoutIsOpen = ({ booking }: Situation) =>
  booking.lockedOut?.settled === false ? null : 'tripChanged';

const settleLockout = ({ booking }: Situation) => ({
  lockedOut: booking.lockedOut && { ...booking.lockedOut, settled: true },
});

function checkInProblem({ booking, now, licence, carDueBack }: Situation) {
  if (now < deadlines.checkInOpens(booking)) {
    return 'checkInNotOpen';
  }
  if (now >= booking.end) {
    return 'checkInClosed';
  }
  return (
    drivingProblem(licence, booking.end, booking.timezone) ??
    (booking.payments[0]?.state === 'captured' ? null : 'paymentPending') ??
    (carDueBack === null ? null : 'carStillOut')
  );
}

export const movesOnTrip = {
  checkIn: move<Evidence>({
    from: ['confirmed'],
    by: 'renter',
    guard: checkInProblem,
    to: 'active',
    change: ({ now }, checkIn) => ({ checkIn, remindedFor: now }),
    time: after => after.end,
    tell: { host: 'renterCheckedIn' },
  }),
  correctReadings: move<Readings>({
    from: ['active'],
    by: 'renter',
    guard: situation =>
      !situation.booking.correction &&
      soonAfterCheckIn(situation, policy.correctReadingsWithin)
        ? null
        : 'tooLate',
    change: ({ now }, { odometerKm, fuelPct }) => ({
      correction: { odometerKm, fuelPct, at: now },
    }),
  }),
  reportLockedOut: move({
    from: ['active'],
    by: 'renter',
    guard: situation => {
      const { car, lockedOut } = situation.booking;
      if (car.accessMethod !== 'lockbox' || lockedOut) {
        return 'tripChanged';
      }
      return soonAfterCheckIn(situation, policy.reportLockedOutWithin)
        ? null
        : 'tooLate';
    },
    change: ({ now }) => ({ lockedOut: { at: now, settled: false } }),
    escalate: () => 'lockedOut',
    tell: { host: 'renterLockedOut' },
  }),
  gotIn: move({
    from: ['active'],
    by: 'renter',
    guard: lockoutIsOpen,
    change: settleLockout,
    tell: { host: 'renterGotIn' },
  }),
  settleLockout: move({
    from: ['active', 'completed', 'disputed'],
    by: 'support',
    guard: lockoutIsOpen,
    change: settleLockout,
  }),
  extend: move<{ end: number; payment: Payment | null }>({
    from: ['confirmed', 'active'],
    by: 'renter',
    guard: ({ booking, now }) =>
      booking.status === 'confirmed' && now >= booking.end ? 'tooLate' : null,
    change: ({ booking, now }, { end, payment }) => ({
      ...quoteExtension(booking, end, now).terms,
      payments: payment ? [...booking.payments, payment] : booking.payments,
      remindedFor: booking.status === 'active' ? now : booking.remindedFor,
      overdueReported: false,
    }),
    amount: (before, after) => after.total - before.total,
    time: after => after.end,
    tell: { host: 'tripExtended' },
  }),
  // Before `remindReturn`, so that a late sweep sends no stale reminder.
  startLateHour: move({
    ...lateHour({ waived: false }),
    amount: lateCharge,
    time: after => after.end,
    tell: { renter: 'youAreLate', host: 'renterIsLate' },
  }),
  startWaivedHour: lateHour({ waived: true }),
  remindReturn: move({
    from: ['active'],
    by: 'system',
    dueAt: booking => reminderTimes(booking)[0] ?? null,
    change: ({ now }) => ({ remindedFor: now }),
    amount: before => lateFee(before, 1),
    time: after => after.end,
    tell: { renter: 'returnSoon' },
  }),
  reportOverdue: move({
    from: ['active'],
    by: 'system',
    dueAt: booking =>
      booking.overdueReported
        ? null
        : booking.end + policy.overdueToSupportAfter,
    change: () => ({ overdueReported: true }),
    escalate: () => 'overdue',
    tell: { renter: 'overdueWithSupport', host: 'overdueWithSupport' },
  }),
  checkOut: move<NonNullable<Booking['checkOut']>>({
    from: ['active'],
    by: 'renter',
    to: 'completed',
    change: (situation, checkOut) => ({ ...complete(situation), checkOut }),
    time: deadlines.claim,
    tell: { host: 'renterCheckedOut' },
  }),
  endAsSupport: move<{ note: string }>({
    from: ['active'],
    by: 'support',
    to: 'completed',
    change: complete,
    tell: { renter: 'supportEndedTrip', host: 'supportEndedTrip' },
  }),
};
