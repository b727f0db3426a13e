import { DAY, HOUR, MINUTE, nextQuarterHour } from '@domain/time';
import { addClaim } from '../../world/claims';
import type { World } from '../../world/world';
import { addNewcomer, type Cast } from '../cast';
import { atHour, drive, hoursFrom, hoursUntil, setOff } from '../drive';

async function licences(world: World, { priya, carOf }: Cast, now: number) {
  const car = carOf(priya, 'Camry Hybrid');
  await world.setClock(now - 3 * HOUR);
  await world.book(
    await addNewcomer(world, 'felix'),
    car,
    hoursFrom(atHour(car, now + 2 * DAY, 11), 6),
  );
  await world.setClock(now - 40 * MINUTE);
  await addNewcomer(world, 'rosa');
}

async function lockedOut(
  world: World,
  { leila, owen, carOf }: Cast,
  now: number,
) {
  const trip = await setOff(
    world,
    leila,
    carOf(owen, '3 Hatchback'),
    hoursFrom(nextQuarterHour(now - 30 * MINUTE), 72),
  );
  await world.setClock(trip.start + 6 * MINUTE);
  await leila.call('trip.reportLockedOut', { bookingId: trip.id });
  await world.message(
    leila,
    trip,
    'The lockbox will not open with this code. Has it changed?',
  );
}

async function contestedClaim(
  world: World,
  { samir, priya, carOf }: Cast,
  now: number,
) {
  const car = carOf(priya, 'ES 300h');
  const trip = await drive(
    world,
    samir,
    car,
    hoursUntil(atHour(car, now - 2 * DAY, 15), 30),
  );
  await world.setClock(trip.end + 2 * HOUR);
  const claim = await addClaim(world, trip, { art: car.art, amount: 24_000 });
  await world.setClock(trip.end + 5 * HOUR);
  await samir.call('claim.contest', {
    claimId: claim.id,
    note: 'That door looks the same in my check-in and check-out photos.',
    photoUrls: [],
  });
}

async function declinedClaim(
  world: World,
  { ben, marcus, carOf }: Cast,
  now: number,
) {
  const car = carOf(marcus, 'Maverick');
  const trip = await drive(
    world,
    ben,
    car,
    hoursUntil(atHour(car, now - 2 * DAY, 14), 5),
    60,
  );
  await world.setClock(trip.end + HOUR);
  const { id, amount } = await addClaim(world, trip, {
    art: car.art,
    type: 'fuel',
    amount: 2100,
  });
  await world.control({ card: 'decline' });
  await ben.call('claim.accept', { claimId: id, amount, cardId: ben.cardId });
  await world.control({ card: 'approve' });
}

async function questionAndReport(
  world: World,
  { ines, yuna, marcus, carOf }: Cast,
  now: number,
) {
  await world.setClock(now - 4 * HOUR);
  await ines.call('support.ask', {
    bookingId: null,
    text: 'I am in San Francisco next month. Can I book there with my French licence?',
  });
  await world.setClock(now - 70 * MINUTE);
  await yuna.call('support.report', {
    kind: 'listing',
    id: carOf(marcus, 'Metris').id,
    reason: 'misleading',
    text: 'It says eight seats, but I walked past it and counted seven.',
  });
}

/** What people have brought to the support desk. */
export const deskStories = [
  licences,
  lockedOut,
  contestedClaim,
  declinedClaim,
  questionAndReport,
];
