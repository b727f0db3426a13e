import { drivingProblem } from '../licence';
import type { Booking } from '../records/trips';
import { deadlines } from './deadlines';
import { carIsStillOut, freeExitReason } from './freeExit';
import { amountKept, returnAll, returnHalf } from './payments';
import { move, stop, type Situation } from './row';

type Note = { note: string };

const returned = (before: Booking, after: Booking) =>
  amountKept(before) - amountKept(after);

const carNeverCameBack = (situation: Situation) =>
  carIsStillOut(situation) ||
  (situation.booking.carBackAt ?? 0) >= situation.booking.end;

export const movesBeforeTrip = {
  accept: move({
    from: ['requested'],
    by: 'host',
    guard: ({ booking, now }) =>
      now < deadlines.hostAnswer(booking) ? null : 'requestLapsed',
    to: 'confirmed',
    change: ({ now }) => ({ confirmedAt: now }),
    tell: { renter: 'requestAccepted' },
  }),
  decline: move<Note>({
    from: ['requested'],
    by: 'host',
    to: 'declined',
    change: ({ booking, now }, { note }) => ({
      ...stop(now, 'declined', note),
      payments: returnAll(booking),
    }),
    amount: returned,
    tell: { renter: 'requestDeclined' },
  }),
  lapse: move({
    from: ['requested'],
    by: 'system',
    dueAt: deadlines.hostAnswer,
    to: 'declined',
    change: ({ booking, now }) => ({
      ...stop(now, 'lapsed'),
      payments: returnAll(booking),
    }),
    amount: returned,
    tell: { renter: 'requestLapsed', host: 'requestMissed' },
  }),
  withdraw: move({
    from: ['requested'],
    by: 'renter',
    to: 'cancelled',
    change: ({ booking, now }) => ({
      ...stop(now, 'withdrawn'),
      payments: returnAll(booking),
    }),
    amount: returned,
    tell: { host: 'requestWithdrawn' },
  }),
  leaveFree: move({
    from: ['confirmed'],
    by: 'renter',
    guard: situation =>
      freeExitReason(situation) &&
      situation.now <= deadlines.freeExit(situation.booking)
        ? null
        : 'tooLate',
    to: 'cancelled',
    change: situation => ({
      ...stop(situation.now, freeExitReason(situation) ?? 'byRenter'),
      payments: returnAll(situation.booking),
    }),
    amount: returned,
    tell: { host: 'renterCouldNotStart' },
  }),
  cancel: move({
    from: ['confirmed'],
    by: 'renter',
    guard: ({ booking, now }) =>
      now < booking.start ? null : 'alreadyStarted',
    to: 'cancelled',
    change: ({ booking, now }) => ({
      ...stop(now, 'byRenter'),
      payments:
        now < deadlines.fullRefund(booking)
          ? returnAll(booking)
          : returnHalf(booking),
    }),
    amount: returned,
    tell: { host: 'renterCancelled' },
  }),
  cancelAsHost: move<Note>({
    from: ['confirmed'],
    by: 'host',
    to: 'cancelled',
    change: ({ booking, now }, { note }) => ({
      ...stop(now, 'byHost', note),
      payments: returnAll(booking),
    }),
    amount: returned,
    tell: { renter: 'hostCancelled' },
  }),
  cancelAsSupport: move<Note>({
    from: ['requested', 'confirmed'],
    by: 'support',
    to: 'cancelled',
    change: ({ booking, now }, { note }) => ({
      ...stop(now, 'bySupport', note),
      payments: returnAll(booking),
    }),
    amount: returned,
    tell: { renter: 'supportCancelled', host: 'supportCancelled' },
  }),
  failPayment: move({
    from: ['confirmed'],
    by: 'system',
    to: 'cancelled',
    change: ({ booking, now }) => ({
      ...stop(now, 'paymentFailed'),
      payments: returnAll(booking),
    }),
    tell: { renter: 'paymentFailed', host: 'paymentFailed' },
  }),
  warnCarLate: move({
    from: ['confirmed'],
    by: 'system',
    guard: situation =>
      carIsStillOut(situation) && !situation.booking.warnedCarLate
        ? null
        : 'tripChanged',
    change: () => ({ warnedCarLate: true }),
    tell: { renter: 'carRunningLate', host: 'nextTripAtRisk' },
  }),
  carBack: move({
    from: ['confirmed'],
    by: 'system',
    guard: ({ booking, now }) =>
      booking.warnedCarLate || now > booking.start ? null : 'tripChanged',
    change: ({ booking, now }) => ({
      warnedCarLate: false,
      carBackAt: now > booking.start ? now : null,
    }),
    tell: { renter: 'carIsBack' },
  }),
  // Before `noShow`, which takes whatever this row leaves.
  closeWithoutCar: move({
    from: ['confirmed'],
    by: 'system',
    dueAt: booking => booking.end,
    // A short trip can end before its free exit does; the exit is then taken.
    guard: situation =>
      carNeverCameBack(situation) ||
      (freeExitReason(situation) &&
        situation.booking.end <= deadlines.freeExit(situation.booking))
        ? null
        : 'tripChanged',
    to: 'cancelled',
    change: situation => ({
      ...stop(situation.now, freeExitReason(situation) ?? 'carNotBack'),
      payments: returnAll(situation.booking),
    }),
    amount: returned,
    tell: { renter: 'neverStarted', host: 'renterCouldNotStart' },
  }),
  noShow: move({
    from: ['confirmed'],
    by: 'system',
    dueAt: booking => booking.end,
    to: 'cancelled',
    change: ({ now }) => stop(now, 'noShow'),
    escalate: situation =>
      situation.booking.unlockFailures > 0 ||
      situation.renterSuspended ||
      freeExitReason(situation)
        ? 'noShow'
        : null,
    tell: { renter: 'noShow', host: 'renterNoShow' },
  }),
  openCheckIn: move({
    from: ['confirmed'],
    by: 'system',
    dueAt: booking =>
      booking.remindedFor === 0 ? deadlines.checkInOpens(booking) : null,
    change: ({ booking }) => ({ remindedFor: deadlines.checkInOpens(booking) }),
    tell: ({ booking, licence }) => ({
      renter: drivingProblem(licence, booking.end, booking.timezone)
        ? 'licenceBlocksCheckIn'
        : 'checkInOpen',
    }),
  }),
};
