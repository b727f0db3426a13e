import { drivingProblem, type licenceProblem } from '../licence';
import type { Booking, Party } from '../records/trips';
import { deadlines } from './deadlines';
import { lateFee } from './lateness';
import { moveRefusal, renterExit } from './moves';
import { amountKept } from './payments';
import type { Situation } from './row';
import { earningsOf, lateChargeAt, refundOf } from './sums';

export type NextStepKind =
  // The renter's
  | 'awaitAnswer'
  | 'mendLicence'
  | 'awaitLicence'
  | 'awaitPayment'
  | 'awaitCar'
  | 'awaitCheckIn'
  | 'checkIn'
  | 'retryCheckIn'
  | 'drive'
  | 'returnNow'
  | 'returnUncharged'
  | 'lockedOut'
  | 'awaitHostReview'
  | 'paid'
  | 'refundOwed'
  | 'refunded'
  | 'notCharged'
  | 'notRefunded'
  // The host's
  | 'answer'
  | 'prepareCar'
  | 'deliverCar'
  | 'chaseCar'
  | 'awaitRenter'
  | 'helpRenterIn'
  | 'awaitReturn'
  | 'renterLate'
  | 'lateWaived'
  | 'reviewReturn'
  | 'earned'
  | 'earnedAnyway'
  | 'notEarned'
  // Either's
  | 'checkInMissed'
  | 'claimOpen';

type NextStep = {
  kind: NextStepKind;
  /** By when, and for how much. Each kind's words say what they mean. */
  time?: number;
  amount?: number;
  obstacle?: ReturnType<typeof licenceProblem>;
  /** The renter may leave with everything back instead. */
  freeExit?: { until: number; refund: number };
};

type ForEach = Record<Party, NextStep>;

const forBoth = (step: NextStep): ForEach => ({ renter: step, host: step });

function whileRequested({ booking }: Situation): ForEach {
  const time = deadlines.hostAnswer(booking);
  return {
    renter: { kind: 'awaitAnswer', time, amount: booking.total },
    host: { kind: 'answer', time, amount: booking.hostEarnings },
  };
}

/** A car on another trip matters only once that trip stands in this one's way. */
const carIsAwaited = ({ booking, now, carDueBack }: Situation) =>
  carDueBack !== null &&
  (now >= deadlines.checkInOpens(booking) || booking.warnedCarLate);

function renterBeforeTrip(situation: Situation): NextStep {
  const { booking, licence } = situation;
  // First, so that a licence is mended in good time.
  const obstacle = drivingProblem(licence, booking.end, booking.timezone);
  if (obstacle) {
    return obstacle === 'licenceUnverified'
      ? { kind: 'awaitLicence' }
      : { kind: 'mendLicence', obstacle };
  }
  if (carIsAwaited(situation)) {
    return { kind: 'awaitCar', time: booking.start };
  }
  const refusal = moveRefusal('checkIn', 'renter', situation);
  if (refusal) {
    return refusal === 'paymentPending'
      ? { kind: 'awaitPayment' }
      : { kind: 'awaitCheckIn', time: deadlines.checkInOpens(booking) };
  }
  const kind = booking.unlockFailures > 0 ? 'retryCheckIn' : 'checkIn';
  return { kind, time: booking.end };
}

function hostBeforeTrip(situation: Situation): NextStep {
  const { booking, now } = situation;
  const opens = deadlines.checkInOpens(booking);
  if (carIsAwaited(situation)) {
    return { kind: 'chaseCar', time: booking.start };
  }
  if (now < opens) {
    const kind = booking.delivery ? 'deliverCar' : 'prepareCar';
    return { kind, time: opens, amount: booking.hostEarnings };
  }
  const kind = booking.unlockFailures > 0 ? 'helpRenterIn' : 'awaitRenter';
  return { kind, time: booking.end };
}

function whileConfirmed(situation: Situation): ForEach {
  const { booking, now } = situation;
  if (now >= booking.end) {
    return forBoth({ kind: 'checkInMissed', time: booking.end });
  }
  const exit = renterExit(situation);
  const until = Math.min(deadlines.freeExit(booking), booking.end);
  return {
    renter: {
      ...renterBeforeTrip(situation),
      ...(exit?.name === 'leaveFree' && {
        freeExit: { until, refund: exit.refund },
      }),
    },
    host: hostBeforeTrip(situation),
  };
}

function whileActive({ booking, now }: Situation): ForEach {
  if (booking.lockedOut?.settled === false) {
    return { renter: { kind: 'lockedOut' }, host: { kind: 'helpRenterIn' } };
  }
  if (now <= booking.end) {
    const due = { time: booking.end, amount: lateFee(booking, 1) };
    return {
      renter: { kind: 'drive', ...due },
      host: { kind: 'awaitReturn', ...due },
    };
  }
  const charge = lateChargeAt(booking, now);
  if (!charge) {
    return {
      renter: { kind: 'returnUncharged' },
      host: { kind: 'lateWaived' },
    };
  }
  const owed = { time: charge.risesAt, amount: charge.amount };
  return {
    renter: { kind: 'returnNow', ...owed },
    host: { kind: 'renterLate', ...owed },
  };
}

function onceReturned({ booking, now }: Situation): ForEach {
  const time = deadlines.claim(booking);
  const inReview = booking.awaitsHostReview && now <= time;
  if (booking.openClaimIds.length > 0) {
    // A late charge being collected must not hide the host's deadline.
    const hostMayAccept = inReview && booking.status === 'completed';
    return {
      renter: { kind: 'claimOpen' },
      host: hostMayAccept
        ? { kind: 'reviewReturn', time }
        : { kind: 'claimOpen' },
    };
  }
  return inReview
    ? {
        renter: { kind: 'awaitHostReview', time },
        host: { kind: 'reviewReturn', time },
      }
    : {
        renter: { kind: 'paid', amount: amountKept(booking) },
        host: { kind: 'earned', amount: earningsOf(booking).total },
      };
}

function renterOnceStopped(booking: Booking): NextStep {
  const refund = refundOf(booking);
  const kept = amountKept(booking);
  if (!refund) {
    return kept > 0
      ? { kind: 'notRefunded', amount: kept }
      : { kind: 'notCharged' };
  }
  const kinds = {
    owed: 'refundOwed',
    sent: 'refunded',
    released: 'notCharged',
  } as const;
  return { kind: kinds[refund.state], amount: refund.amount };
}

function onceStopped({ booking }: Situation): ForEach {
  const amount = earningsOf(booking).total;
  return {
    renter: renterOnceStopped(booking),
    host: amount > 0 ? { kind: 'earnedAnyway', amount } : { kind: 'notEarned' },
  };
}

const byStatus: Record<Booking['status'], (situation: Situation) => ForEach> = {
  requested: whileRequested,
  confirmed: whileConfirmed,
  active: whileActive,
  completed: onceReturned,
  disputed: onceReturned,
  declined: onceStopped,
  cancelled: onceStopped,
};

/** What happens next for this side of a trip, by when, and at what cost. */
export const nextStep = (situation: Situation, party: Party) =>
  byStatus[situation.booking.status](situation)[party];
