import { paths } from '@domain/paths';
import type { Job } from '@domain/records/machinery';
import type {
  Booking,
  CarAnswer,
  CarCommand,
  CarCommandKind,
} from '@domain/records/trips';
import { Refused } from '@domain/refusal';
import { MINUTE } from '@domain/time';
import { refuseIf, type UserCall } from '../core/action';
import { spendRate } from '../core/rateLimit';
import type { Run, Work } from '../core/run';
import { GatewayDown } from '../gateways/http';
import { tell } from '../notices/tell';
import { factsOf, recordEvent } from '../trips/record';
import { saveBooking } from '../trips/saveBooking';

/** The vehicle-access service drops a command that it has not delivered by then. */
const COMMAND_LIVES = 15 * MINUTE;

const refusals = { refused: 'carRefused', timedOut: 'carTimedOut' } as const;

async function ask(
  run: Run,
  { id, deviceId, kind }: CarCommand,
): Promise<CarAnswer> {
  try {
    const { state } = await run.vehicleAccess.send({
      commandId: id,
      deviceId,
      kind,
    });
    return state === 'pending' ? 'timedOut' : state;
  } catch (error) {
    if (error instanceof GatewayDown) {
      return 'timedOut';
    }
    throw error;
  }
}

/** Logs a command's answer once, and gives its booking if this was the once. */
async function logAnswer(work: Work, command: CarCommand, answer: CarAnswer) {
  const earlier = (await work.get('carCommands', command.id))?.answer;
  // Twins can hear different answers. Only a success overrules a failure.
  if (earlier === 'confirmed' || (earlier && answer !== 'confirmed')) {
    return null;
  }
  work.set('carCommands', { ...command, answer });
  const booking = await work.need('bookings', command.bookingId);
  recordEvent(
    work,
    booking,
    `${command.kind}_${answer}`,
    command.userId ? 'renter' : 'system',
  );
  return booking;
}

async function noteFailure(work: Work, booking: Booking, kind: CarCommandKind) {
  if (kind === 'lock') {
    return saveBooking(work, { ...booking, doors: 'unsure' });
  }
  await tell(
    work,
    booking.hostId,
    'unlockFailed',
    factsOf(booking),
    paths.trip(booking.id),
  );
  if (booking.status === 'confirmed') {
    await saveBooking(work, {
      ...booking,
      unlockFailures: booking.unlockFailures + 1,
    });
  }
}

function afterCommand(
  booking: Booking,
  { kind, sentAt }: CarCommand,
  now: number,
): Booking {
  if (kind === 'unlock') {
    return { ...booking, doors: 'unlocked', unlockedAt: now };
  }
  // An unlock that crossed this lock may have reached the car after it.
  const wasCrossed = (booking.unlockedAt ?? 0) > sentAt;
  return wasCrossed ? booking : { ...booking, doors: 'locked' };
}

type Errand = {
  kind: CarCommandKind;
  /** Refuses unless this user may command the car now. Asked before and after. */
  authorise(work: Work): Promise<Booking>;
  onConfirmed?(work: Work): Promise<void>;
};

async function noteCommand(
  work: Work,
  call: UserCall,
  { kind, authorise }: Errand,
) {
  const booking = await authorise(work);
  const earlier = await work.get('carCommands', call.key);
  if (earlier) {
    // Sent again much later, it could be confirmed for a car since locked again.
    const answer =
      earlier.answer ?? (work.now > earlier.sentAt + MINUTE / 2 && 'timedOut');
    refuseIf(
      answer && (answer === 'confirmed' ? 'tripChanged' : refusals[answer]),
    );
    return earlier;
  }
  const { accessDeviceId } = await work.need(
    'vehicleSecrets',
    booking.vehicleId,
  );
  if (booking.car.accessMethod !== 'connected' || !accessDeviceId) {
    throw new Refused('notAllowed');
  }
  // Counted apart, so that no number of unlocks can stop a car being locked.
  await spendRate(work, 'carCommand', `${kind}_${call.user.id}`);
  const command = {
    id: call.key,
    bookingId: booking.id,
    deviceId: accessDeviceId,
    kind,
    userId: call.user.id,
    sentAt: work.now,
    answer: null,
  };
  work.set('carCommands', command);
  if (kind === 'unlock') {
    work.owe('watchUnlock', command.id, { dueAt: work.now + MINUTE });
  }
  return command;
}

/** Sends a renter's command. A refusal or a time-out never changes the status. */
export async function commandCar(call: UserCall, errand: Errand) {
  const command = await call.transact(work => noteCommand(work, call, errand));
  const answer = await ask(call, command);
  if (answer !== 'confirmed') {
    await call.transact(async work => {
      const booking = await logAnswer(work, command, answer);
      return booking && noteFailure(work, booking, command.kind);
    });
    throw new Refused(refusals[answer]);
  }
  // If the trip changed meanwhile this refuses, and the watch locks the car again.
  await call.once(async work => {
    const booking = await errand.authorise(work);
    await logAnswer(work, command, answer);
    work.forgive('watchUnlock', command.id);
    await saveBooking(work, afterCommand(booking, command, work.now));
    await errand.onConfirmed?.(work);
  });
}

/** True unless the renter has since opened the car and is using it. */
async function noteLateOpening(work: Work, command: CarCommand) {
  const isNews = await logAnswer(work, command, 'confirmed');
  const booking = await work.need('bookings', command.bookingId);
  if (booking.status === 'active' && booking.doors === 'unlocked') {
    return false;
  }
  if (isNews) {
    await saveBooking(work, { ...booking, openedLate: true });
    for (const userId of [booking.renterId, booking.hostId]) {
      await tell(
        work,
        userId,
        'carOpenedLate',
        factsOf(booking),
        paths.trip(booking.id),
      );
    }
  }
  return true;
}

/** Follows up an unlock that nobody saw succeed, and locks the car if it opened. */
export async function watchUnlock(run: Run, { subjectId }: Job) {
  const unlock = await run.db.need('carCommands', subjectId);
  const isOver = run.now() > unlock.sentAt + COMMAND_LIVES;
  const { state } = await run.vehicleAccess.check({ commandId: unlock.id });
  if (state === 'pending' && !isOver) {
    return run.transact(async work =>
      work.owe('watchUnlock', unlock.id, { dueAt: work.now + MINUTE }),
    );
  }
  if (
    state !== 'confirmed' ||
    !(await run.transact(work => noteLateOpening(work, unlock)))
  ) {
    return;
  }
  const lock: CarCommand = {
    ...unlock,
    id: `${unlock.id}_lock`,
    kind: 'lock',
    userId: null,
    sentAt: run.now(),
  };
  const answer = await ask(run, lock);
  await run.transact(async work => {
    const booking = await logAnswer(work, lock, answer);
    if (booking && answer !== 'confirmed') {
      await tell(
        work,
        booking.hostId,
        'carLeftUnlocked',
        factsOf(booking),
        paths.trip(booking.id),
      );
    }
  });
}
