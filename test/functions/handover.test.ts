import { MINUTE } from '@domain/time';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const reread = ({ id }) => world.db.need('bookings', id);
const commands = async () =>
  (await world.observe()).commands.map(command => command.kind);

test('check-in unlocks once, however often it is sent, and check-out needs the lock', async () => {
  const { renter, car, booking } = await world.trip('confirmed');
  const checkIn = await world.inspect(booking, 'checkin');
  expect(await outcomeOf(renter.call('trip.checkIn', checkIn))).toBe(
    'checkInNotOpen',
  );
  await world.setClock(booking.start - 30 * MINUTE);
  await renter.call('trip.checkIn', checkIn, 'one-tap');
  await renter.call('trip.checkIn', checkIn, 'one-tap');
  expect(await commands()).toEqual(['unlock']);

  expect(
    await outcomeOf(
      renter.call('trip.checkOut', await world.inspect(booking, 'checkout')),
    ),
  ).toBe('lockFirst');
  expect(await world.checkOut(booking)).toMatchObject({
    status: 'completed',
    checkOut: { lockFailed: false },
  });
  expect(
    await outcomeOf(
      renter.call('trip.command', { bookingId: booking.id, kind: 'unlock' }),
    ),
  ).toBe('tripChanged');

  const next = await world.book(renter, car);
  expect(
    await renter.call('trip.lastReadings', { bookingId: next.id }),
  ).toEqual({ odometerKm: 42_120, fuelPct: 60 });
});

test('an inspection with photos from another trip or step is refused before any unlock', async () => {
  const { renter, booking } = await world.trip('confirmed');
  const other = await world.trip('confirmed', { renter });
  const own = await world.inspect(booking, 'checkin');
  await world.setClock(booking.start);
  for (const { inspectionId } of [
    await world.inspect(other.booking, 'checkin'),
    await world.inspect(booking, 'checkout'),
  ]) {
    const { photoUrls } = await world.db.need('inspections', inspectionId);
    await world.db.transact(async tx =>
      tx.update('inspections', own.inspectionId, { photoUrls }),
    );
    expect(await outcomeOf(renter.call('trip.checkIn', own))).toBe(
      'photoNotYours',
    );
    expect(
      await outcomeOf(renter.call('trip.checkIn', { ...own, inspectionId })),
    ).toBe('notAllowed');
  }
  expect(await commands()).toEqual([]);
});

test('a refusal and a time-out leave the trip confirmed, and together give a free exit', async () => {
  const { renter, host, booking } = await world.trip('confirmed');
  const leave = () =>
    outcomeOf(
      renter.call('trip.cancel', { bookingId: booking.id, refund: 5500 }),
    );
  await world.control({ car: 'refuse' });
  expect(await outcomeOf(world.checkIn(booking))).toBe('carRefused');
  expect(await leave()).toBe('alreadyStarted');
  await world.control({ car: 'never' });
  expect(await outcomeOf(world.checkIn(booking))).toBe('carTimedOut');
  expect((await reread(booking)).status).toBe('confirmed');
  expect(await noticesOf(world, host)).toContain('unlockFailed');
  expect(await leave()).toBe('accepted');
  expect((await reread(booking)).stopped.reason).toBe('carWontOpen');
});

test('a no-show after a failed unlock goes to support, and holds the payout', async () => {
  const { booking } = await world.trip('confirmed');
  await world.control({ car: 'refuse' });
  await outcomeOf(world.checkIn(booking));
  await world.passTo(booking.end);
  expect((await reread(booking)).holdingCaseIds).toEqual([
    `${booking.id}_noShow`,
  ]);
});

test('a car that opens after the time-out is locked again', async () => {
  const { booking } = await world.trip('confirmed');
  await world.control({ car: 'late' });
  expect(await outcomeOf(world.checkIn(booking))).toBe('carTimedOut');
  await world.control({ car: 'confirm' });
  await world.pass(MINUTE);
  expect(await commands()).toEqual(['unlock', 'lock']);
  expect(await reread(booking)).toMatchObject({
    status: 'confirmed',
    openedLate: true,
  });
});

test('a late opening does not lock in a renter whose second try worked', async () => {
  const { booking } = await world.trip('confirmed');
  await world.control({ car: 'late' });
  await outcomeOf(world.checkIn(booking));
  await world.control({ car: 'confirm' });
  await world.checkIn(booking);
  await world.pass(MINUTE);
  expect(await commands()).toEqual(['unlock', 'unlock']);
});

test('after a failed lock, check-out goes through flagged and the host is alerted', async () => {
  const { renter, host, booking } = await world.trip('active');
  await world.control({ car: 'refuse' });
  expect(
    await outcomeOf(
      renter.call('trip.command', { bookingId: booking.id, kind: 'lock' }),
    ),
  ).toBe('carRefused');
  await renter.call('trip.checkOut', await world.inspect(booking, 'checkout'));
  expect((await reread(booking)).checkOut.lockFailed).toBe(true);
  expect(await noticesOf(world, host)).toContain('carLeftUnlocked');
});

test('the lockbox code is read live, by the renter alone, only while the trip is active', async () => {
  const { renter, host, car, booking } = await world.trip('confirmed', {
    car: { accessMethod: 'lockbox' },
  });
  const ask = person =>
    person.call('trip.lockboxCode', { bookingId: booking.id });
  expect(await outcomeOf(ask(renter))).toBe('tripChanged');
  await world.checkIn(booking);
  await world.db.transact(async tx =>
    tx.update('listings', car.id, { lockboxCode: '7777' }),
  );
  await host.call('listing.publish', { vehicleId: car.id, pairingCode: null });
  expect(await ask(renter)).toEqual({ code: '7777' });
  expect(await outcomeOf(ask(await world.person()))).toBe('notAllowed');
  await world.checkOut(booking);
  expect(await outcomeOf(ask(renter))).toBe('tripChanged');
  expect(await commands()).toEqual([]);
});

test('a renter who cannot get in alerts host and support, and no late charge is taken meanwhile', async () => {
  const { renter, host, booking } = await world.trip('active', {
    car: { accessMethod: 'lockbox' },
  });
  await renter.call('trip.reportLockedOut', { bookingId: booking.id });
  expect(await noticesOf(world, host)).toContain('renterLockedOut');
  expect(await world.all('cases')).toMatchObject([
    { kind: 'lockedOut', status: 'open' },
  ]);
  await world.passTo(booking.end + MINUTE);
  await world.checkOut(booking);
  expect((await world.observe()).holds).toHaveLength(1);
});

test('getting in after all closes the case', async () => {
  const { renter, booking } = await world.trip('active', {
    car: { accessMethod: 'lockbox' },
  });
  await renter.call('trip.reportLockedOut', { bookingId: booking.id });
  await renter.call('trip.gotIn', { bookingId: booking.id });
  expect(await reread(booking)).toMatchObject({
    holdingCaseIds: [],
    lockedOut: { settled: true },
  });
});

test.each([
  ['verified', 'checkInOpen'],
  ['pending', 'licenceBlocksCheckIn'],
])(
  'as check-in opens, a renter with a %s licence is told %s',
  async (status, kind) => {
    const renter = await world.person({ licence: { status } });
    const { booking } = await world.trip('confirmed', { renter });
    await world.passTo(booking.start - 30 * MINUTE);
    const told = await noticesOf(world, renter);
    expect(told.filter(each => /checkIn/i.test(each))).toEqual([kind]);
  },
);
