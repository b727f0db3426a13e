import { serverTimestamp } from 'firebase/firestore';
import { HOUR, MINUTE } from '@domain/time';
import { call, read, write } from '../calls';
import { photos } from '../cast';
import { always, host, isIn, onCar, onTrip, renter } from './rows';

// A trip's id settles its renter's habits, so that some never come and some are late.
const habit = (trip, place) => parseInt(trip.id[place], 16);
const hoursLate = [26, 5, 3, 2, 1, 0];

const isAtTheCar = (trip, now) =>
  trip.status === 'confirmed' &&
  habit(trip, 0) > 0 &&
  now > trip.start - 35 * MINUTE &&
  now < trip.end + 5 * MINUTE;
const isBack = (trip, now) =>
  trip.status === 'active' &&
  now > trip.end + (hoursLate[habit(trip, 1)] ?? -3) * HOUR;
const isOutWith = method => trip =>
  trip.status === 'active' && trip.car.accessMethod === method;
const justBegan = (trip, now) =>
  trip.status === 'active' && now < trip.checkIn.at + 35 * MINUTE;

const readings = (_trip, { soak }) => ({
  odometerKm: soak.luck.whole(1000, 90_000),
  fuelPct: soak.luck.whole(0, 100),
});

const inspection = kind => async (trip, turn) => {
  // The renter's own, so that a stranger who calls is stopped by nothing else.
  const own = { ...turn, actor: trip.renterId };
  const id = turn.soak.newId('inspection');
  await write(own, 'inspections', {
    id,
    kind,
    bookingId: trip.id,
    renterId: trip.renterId,
    ...readings(trip, turn),
    photoUrls: await photos(own, 4, kind, trip.id),
    createdAt: serverTimestamp(),
  });
  return { inspectionId: id };
};

async function lockAndInspect(trip, turn) {
  if (trip.doors === 'unlocked' && turn.soak.luck.chance(0.9)) {
    await call(turn, 'trip.command', { bookingId: trip.id, kind: 'lock' });
  }
  return inspection('checkout')(trip, turn);
}

export const handoverMoves = {
  'trip.lastReadings': onTrip(0.5, renter, isIn('confirmed')),
  'trip.checkIn': onTrip(25, renter, isAtTheCar, inspection('checkin')),
  'trip.correctReadings': onTrip(2, renter, justBegan, readings),
  'trip.command': onTrip(
    12,
    renter,
    isOutWith('connected'),
    (_trip, { soak }) => ({
      kind: soak.luck.pick(['lock', 'unlock', 'unlock']),
    }),
  ),
  'trip.lockboxCode': onTrip(3, renter, isOutWith('lockbox')),
  'trip.reportLockedOut': onTrip(
    5,
    renter,
    (trip, now) => justBegan(trip, now) && isOutWith('lockbox')(trip),
  ),
  'trip.gotIn': onTrip(
    2,
    renter,
    trip => trip.status === 'active' && trip.lockedOut?.settled === false,
  ),
  'trip.checkOut': onTrip(25, renter, isBack, lockAndInspect),
  'read a lockbox code': {
    ...onCar(1, host, always),
    strangerOdds: 0.7,
    play: (car, turn) =>
      read(turn, turn.soak.luck.pick(['vehicleSecrets', 'listings']), car.id),
  },
};
