import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { limits } from '@domain/limits';
import { MINUTE } from '@domain/time';
import { deletePhoto } from '@server/photos/photoStore';
import { claimedTrip } from '../support/claims';
import { connectClients, isAllowed } from '../support/client';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();

const mark = ({ host, car }, fields = {}) =>
  host.call('damage.mark', {
    vehicleId: car.id,
    angle: 'front',
    note: 'Chip',
    photoUrl: null,
    ...fields,
  });

const knownTo = async (person, booking) =>
  (await person.call('damage.ofTrip', { bookingId: booking.id })).map(
    each => each.note,
  );

async function nextTrip(car) {
  const renter = await world.person();
  return { renter, booking: await world.book(renter, car) };
}

test('a trip keeps the marks it began with, whatever is marked or repaired later', async () => {
  const trip = await world.trip('confirmed');
  const { host, renter, booking, car } = trip;
  const standing = await mark(trip, { note: 'Standing' });
  await host.call('damage.repair', await mark(trip, { note: 'Mended' }));
  await world.checkIn(booking);
  await world.pass(1);
  await mark(trip, { note: 'Later' });
  await host.call('damage.repair', standing);
  await world.pass(MINUTE);
  await world.checkOut(booking);
  expect(await knownTo(renter, booking)).toEqual(['Standing']);
  expect(await knownTo(host, booking)).toEqual(['Standing']);

  const next = await nextTrip(car);
  expect(await knownTo(next.renter, next.booking)).toEqual(['Later']);
  expect(await outcomeOf(knownTo(next.renter, booking))).toBe('notAllowed');
});

test('a later renter gets the marked photo alone, even once the original is deleted', async () => {
  const trip = await world.trip('completed');
  const [photoUrl, unmarked] = trip.booking.checkOut.photoUrls;
  const { markId } = await mark(trip, { photoUrl });
  const { jpegBase64 } = await world.db.need('photoFiles', `${photoUrl}_large`);
  await world.db.transact(async tx => deletePhoto(tx, photoUrl));
  const next = await nextTrip(trip.car);
  const photoFor = ({ renter, booking }) =>
    renter.call('damage.photo', {
      bookingId: booking.id,
      markId,
      size: 'large',
    });
  expect(await photoFor(next)).toEqual({ jpegBase64 });
  expect(await outcomeOf(photoFor(trip))).toBe('notFound');

  const clients = await connectClients(world);
  const at = (person, path) => doc(clients.as(person.id), path);
  const allowed = await Promise.all(
    [
      getDoc(at(trip.host, `damageMarks/${markId}`)),
      updateDoc(at(trip.host, `damageMarks/${markId}`), { from: 0 }),
      getDoc(at(next.renter, `damageMarks/${markId}`)),
      getDoc(at(next.renter, `photoFiles/${unmarked}_large`)),
    ].map(isAllowed),
  ).finally(clients.close);
  expect(allowed).toEqual([true, false, false, false]);
});

test('only the host marks and repairs, and only with photos of that car', async () => {
  const other = await world.trip('completed');
  const trip = await world.trip('confirmed');
  const { licence } = await world.db.need('users', trip.renter.id);
  for (const photoUrl of [
    other.booking.checkIn.photoUrls[0],
    licence.photoUrl,
    'none',
  ]) {
    expect(await outcomeOf(mark(trip, { photoUrl }))).toBe('photoNotYours');
  }
  expect(await outcomeOf(mark(trip, { from: 0 }))).toBe('invalidInput');
  expect(await outcomeOf(mark({ ...trip, host: trip.renter }))).toBe(
    'notAllowed',
  );
  expect(
    await outcomeOf(other.host.call('damage.repair', await mark(trip))),
  ).toBe('notAllowed');
});

test('a paid damage claim joins the known damage, even on a car at its limit', async () => {
  const claimed = await claimedTrip(world, {}, { note: 'Dented door' });
  for (let count = 0; count < limits.damageMarks; count += 1) {
    await mark(claimed);
  }
  expect(await outcomeOf(mark(claimed))).toBe('tooManyMarks');
  await claimed.accept();
  const { renter, booking } = await nextTrip(claimed.car);
  expect(
    await renter.call('damage.ofTrip', { bookingId: booking.id }),
  ).toContainEqual(
    expect.objectContaining({
      angle: 'left',
      note: 'Dented door',
      photoUrl: expect.any(String),
    }),
  );
  expect(await knownTo(claimed.renter, claimed.booking)).toEqual([]);
});
