import { DAY, HOUR } from '@domain/time';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const reread = ({ id }) => world.db.need('bookings', id);
const holds = async () => (await world.observe()).holds;

test('accepting twice at once captures once', async () => {
  const { host, booking } = await world.trip('requested', { inHours: 30 });
  expect(await holds()).toMatchObject([{ state: 'held' }]);
  const accept = () =>
    outcomeOf(host.call('trip.accept', { bookingId: booking.id }));
  expect((await Promise.all([accept(), accept()])).sort()).toEqual([
    'accepted',
    'tripChanged',
  ]);
  expect(await world.all('ledger')).toMatchObject([{ paid: 5500 }]);
});

test('once the 8 h are up an answer is refused, even before the sweep has run', async () => {
  const { host, booking } = await world.trip('requested', { inHours: 30 });
  await world.pass(8 * HOUR - 1);
  expect((await reread(booking)).status).toBe('requested');
  await world.setClock(booking.createdAt + 8 * HOUR);
  expect(
    await outcomeOf(host.call('trip.accept', { bookingId: booking.id })),
  ).toBe('requestLapsed');
});

test.each([
  [
    'declined',
    ({ host, booking }) =>
      host.call('trip.decline', { bookingId: booking.id, note: '' }),
  ],
  ['lapsed', () => world.pass(8 * HOUR)],
  [
    'withdrawn',
    ({ renter, booking }) =>
      renter.call('trip.cancel', { bookingId: booking.id, refund: 5500 }),
  ],
])(
  'a request that is %s releases its hold and frees its times',
  async (reason, end) => {
    const trip = await world.trip('requested', { inHours: 12 });
    await end(trip);
    expect((await reread(trip.booking)).stopped.reason).toBe(reason);
    expect(await holds()).toMatchObject([{ state: 'released' }]);
    expect(await noticesOf(world, trip.renter)).toContain('holdReleased');
    expect([await world.all('ledger'), await world.all('blocks')]).toEqual([
      [],
      [],
    ]);
    expect(
      await outcomeOf(
        world.book(trip.renter, trip.car, { start: trip.booking.start }),
      ),
    ).toBe('accepted');
  },
);

test.each([
  [DAY + 1, 5500, -4250],
  [DAY, 2750, -2125],
  [1, 2750, -2125],
])('cancelling %i ms ahead refunds %i', async (ahead, refund, host) => {
  const { renter, booking } = await world.trip('confirmed', { inHours: 48 });
  await world.setClock(booking.start - ahead);
  await renter.call('trip.cancel', { bookingId: booking.id, refund });
  expect(await holds()).toMatchObject([{ refunded: refund }]);
  expect(await world.all('ledger')).toContainEqual(
    expect.objectContaining({ refunded: refund, host }),
  );
});

test('nothing is cancelled for less than the renter was shown', async () => {
  const { renter, booking } = await world.trip('confirmed', { inHours: 24 });
  await expect(
    renter.call('trip.cancel', { bookingId: booking.id, refund: 5500 }),
  ).rejects.toMatchObject({
    refusal: { code: 'refundChanged', facts: { amount: 2750 } },
  });
  expect((await reread(booking)).status).toBe('confirmed');
});

test('a refund outlasts an outage, and is sent once', async () => {
  const { renter, booking } = await world.trip('confirmed', { inHours: 100 });
  await world.control({ processor: 'down' });
  await renter.call('trip.cancel', { bookingId: booking.id, refund: 5500 });
  await world.pass(2 * DAY);
  await world.control({ processor: 'up' });
  await world.setClock(world.now() + HOUR);
  await Promise.all([world.sweep(), world.sweep()]);
  expect(
    (await world.observe()).orders.filter(order => order.kind === 'refund'),
  ).toHaveLength(1);
});

test('a host who cancels refunds in full, keeps the dates blocked and has it counted', async () => {
  const { host, renter, car, booking } = await world.trip('confirmed');
  await host.call('trip.cancelAsHost', {
    bookingId: booking.id,
    note: 'A flat tyre',
  });
  expect(await holds()).toMatchObject([{ refunded: 5500 }]);
  expect(await outcomeOf(world.book(renter, car))).toBe('justBooked');
  expect((await world.db.need('profiles', host.id)).hostCancellations).toBe(1);
  const letter = (await world.observe()).mailbox.find(
    each => each.subject === 'Your host cancelled',
  );
  expect(letter.text).toMatch(/\$55 back.*A flat tyre/);
});

test('a no-show is cancelled at the end, with no refund', async () => {
  const { booking } = await world.trip('confirmed');
  await world.passTo(booking.end - 1);
  expect((await reread(booking)).status).toBe('confirmed');
  await world.passTo(booking.end);
  expect(await reread(booking)).toMatchObject({
    status: 'cancelled',
    stopped: { reason: 'noShow' },
    holdingCaseIds: [],
  });
  expect(await holds()).toMatchObject([{ state: 'captured', refunded: 0 }]);
});

test('a licence left unreviewed gives a free exit from the start, unless it was edited', async () => {
  const renter = await world.person({ licence: { status: 'pending' } });
  const first = await world.trip('confirmed', { renter });
  const second = await world.trip('confirmed', { renter });
  const leave = ({ booking }) =>
    outcomeOf(
      renter.call('trip.cancel', { bookingId: booking.id, refund: 5500 }),
    );
  expect(await leave(first)).toBe('refundChanged');
  await world.setClock(first.booking.start);
  expect(await leave(first)).toBe('accepted');

  const { licence } = await world.db.need('users', renter.id);
  await world.db.transact(async tx =>
    tx.update('users', renter.id, {
      licence: { ...licence, submittedAt: world.now() },
    }),
  );
  expect(await leave(second)).toBe('alreadyStarted');
});
