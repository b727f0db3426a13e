import Joi from 'joi';
import { moveRefusal } from '@domain/booking/moves';
import { drivingProblem } from '@domain/licence';
import { paths } from '@domain/paths';
import { idField } from '@domain/schemas/fields';
import { refuseIf, type Actions, type UserCall } from '../core/action';
import type { Work } from '../core/run';
import { tell } from '../notices/tell';
import { applyMove, situationOf } from '../trips/applyMove';
import { factsOf } from '../trips/record';
import { commandCar } from './commands';
import { evidenceFrom } from './evidence';

async function ownTrip(work: Work, call: UserCall, bookingId: string) {
  const situation = await situationOf(work, bookingId);
  refuseIf(situation.booking.renterId !== call.user.id && 'notAllowed');
  return situation;
}

/** Locking needs no licence: nobody is ever kept from securing a car. */
async function activeTrip(
  work: Work,
  call: UserCall,
  bookingId: string,
  intent: 'lock' | 'unlock',
) {
  const { booking, licence } = await ownTrip(work, call, bookingId);
  refuseIf(booking.status !== 'active' && 'tripChanged');
  refuseIf(
    intent === 'unlock' &&
      drivingProblem(licence, booking.end, booking.timezone),
  );
  return booking;
}

const inspected = { bookingId: idField, inspectionId: idField };

export const handoverActions: Actions<
  | 'trip.lastReadings'
  | 'trip.checkIn'
  | 'trip.command'
  | 'trip.lockboxCode'
  | 'trip.checkOut'
> = {
  'trip.lastReadings': {
    access: 'account',
    input: { bookingId: idField },
    run: (call, { bookingId }) =>
      call.transact(async work => {
        const { booking } = await ownTrip(work, call, bookingId);
        return booking.status === 'confirmed'
          ? (await work.need('vehicleSecrets', booking.vehicleId)).lastReadings
          : null;
      }),
  },
  'trip.checkIn': {
    access: 'member',
    input: inspected,
    async run(call, { bookingId, inspectionId }) {
      async function check(work: Work) {
        const situation = await ownTrip(work, call, bookingId);
        refuseIf(moveRefusal('checkIn', 'renter', situation));
        const { booking } = situation;
        return {
          booking,
          evidence: await evidenceFrom(work, booking, 'checkin', inspectionId),
        };
      }
      const start = async (work: Work) =>
        applyMove(
          work,
          bookingId,
          'checkIn',
          'renter',
          (await check(work)).evidence,
        );

      const { car } = await call.db.need('bookings', bookingId);
      return car.accessMethod === 'lockbox'
        ? call.once(start)
        : commandCar(call, {
            kind: 'unlock',
            authorise: async work => (await check(work)).booking,
            onConfirmed: start,
          });
    },
  },
  'trip.command': {
    access: 'account',
    input: { bookingId: idField, kind: Joi.valid('lock', 'unlock') },
    run: (call, { bookingId, kind }) =>
      commandCar(call, {
        kind,
        authorise: work => activeTrip(work, call, bookingId, kind),
      }),
  },
  'trip.lockboxCode': {
    access: 'account',
    input: { bookingId: idField },
    run: (call, { bookingId }) =>
      call.transact(async work => {
        const { car, vehicleId } = await activeTrip(
          work,
          call,
          bookingId,
          'unlock',
        );
        refuseIf(car.accessMethod !== 'lockbox' && 'notAllowed');
        const { lockboxCode } = await work.need('vehicleSecrets', vehicleId);
        return { code: lockboxCode ?? '' };
      }),
  },
  'trip.checkOut': {
    access: 'account',
    input: inspected,
    run: (call, { bookingId, inspectionId }) =>
      call.once(async work => {
        const booking = await activeTrip(work, call, bookingId, 'lock');
        refuseIf(booking.doors === 'unlocked' && 'lockFirst');
        const evidence = await evidenceFrom(
          work,
          booking,
          'checkout',
          inspectionId,
        );
        const lockFailed = booking.doors === 'unsure';
        await applyMove(work, bookingId, 'checkOut', 'renter', {
          ...evidence,
          lockFailed,
        });
        const { odometerKm, fuelPct } = evidence;
        work.update('vehicleSecrets', booking.vehicleId, {
          lastReadings: { odometerKm, fuelPct },
        });
        if (lockFailed) {
          await tell(
            work,
            booking.hostId,
            'carLeftUnlocked',
            factsOf(booking),
            paths.trip(bookingId),
          );
        }
      }),
  },
};
