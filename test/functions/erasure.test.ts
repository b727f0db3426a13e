import { ERASED } from '@domain/erasure';
import { limits } from '@domain/limits';
import { DAY, HOUR } from '@domain/time';
import { signIdToken } from '@dev/standIns/identity';
import { GatewayDown } from '@server/gateways/http';
import { deleteAccount, previewOf, scan, zofia } from '../support/erasure';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();
afterEach(() => jest.restoreAllMocks());

const statusOf = async ({ id }) => (await world.db.need('bookings', id)).status;
const returned = async () =>
  (await world.observe()).holds.map(hold =>
    hold.state === 'released' ? hold.amount : hold.refunded,
  );

test('an active trip and a pending payout each refuse, until they are over', async () => {
  const { host, renter, booking } = await world.trip('active');
  expect((await previewOf(host)).blockers).toMatchObject([
    { code: 'tripActive', facts: { context: 'host', bookingId: booking.id } },
    { code: 'payoutPending', facts: { amount: 4250, currency: 'USD' } },
  ]);
  expect(await outcomeOf(deleteAccount(renter))).toBe('tripActive');
  expect(await outcomeOf(deleteAccount(host))).toBe('tripActive');

  await world.checkOut(booking);
  await host.call('payout.connect', {});
  expect(await outcomeOf(deleteAccount(host))).toBe('payoutPending');
  await world.control({ payouts: 'fail' });
  await world.pass(3 * DAY);
  expect(await outcomeOf(deleteAccount(host))).toBe('payoutPending');
  await world.control({ payouts: 'pay' });
  await world.pass(DAY);
  expect(await outcomeOf(deleteAccount(host))).toBe('accepted');
  expect(await outcomeOf(previewOf(host))).toBe('signedOut');
});

test('trips ahead on both sides end with exactly the refunds shown', async () => {
  const leaver = await world.person();
  const other = await world.person({ locale: 'fr-FR' });
  const renting = { renter: leaver, host: other };
  const hosting = { renter: other, host: leaver };
  const trips = [
    await world.trip('confirmed', renting),
    await world.trip('requested', { ...renting, inHours: 3 }),
    await world.trip('confirmed', { ...renting, inHours: 48 }),
    await world.trip('confirmed', hosting),
    await world.trip('requested', { ...hosting, inHours: 3 }),
  ];
  const refunds = [2750, 5500, 5500, 5500, 5500];
  const preview = await previewOf(leaver);
  expect(preview.blockers).toEqual([]);
  expect(preview.trips.map(trip => trip.refund)).toEqual(refunds);

  await deleteAccount(leaver, preview);
  expect(await returned()).toEqual(refunds);
  expect(await world.db.need('bookings', trips[3].booking.id)).toMatchObject({
    stopped: { reason: 'byHost' },
  });
  expect(await noticesOf(world, other)).toEqual(
    expect.arrayContaining([
      'renterCancelled',
      'requestWithdrawn',
      'hostCancelled',
      'requestDeclined',
    ]),
  );
  expect(JSON.stringify((await world.observe()).mailbox)).toContain(
    'L’hôte a quitté Kerbkey.',
  );
  expect(await world.db.need('balances', other.id)).toMatchObject({
    pending: { USD: 2125 },
  });
  const own = async from =>
    (await world.all(from)).filter(each => each.hostId === leaver.id);
  expect((await own('vehicles')).map(car => car.status)).toEqual([
    'deleted',
    'deleted',
  ]);
  for (const from of ['blocks', 'listings', 'vehicleSecrets']) {
    expect(await own(from)).toEqual([]);
  }
  expect(await world.all('carDevices')).toHaveLength(3);
});

test('a refund that has fallen, or a trip that was not shown, deletes nothing', async () => {
  const { renter, car, booking } = await world.trip('confirmed', {
    inHours: 25,
  });
  const early = await previewOf(renter);
  await world.setClock(booking.start - DAY);
  expect(await outcomeOf(deleteAccount(renter, early))).toBe('deletionChanged');

  const late = await previewOf(renter);
  await world.book(renter, car, { inHours: 72 });
  expect(await outcomeOf(deleteAccount(renter, late))).toBe('deletionChanged');
  expect(await statusOf(booking)).toBe('confirmed');
  expect(await returned()).toEqual([0, 0]);
});

test('trips beyond what one step can end are ended afterwards', async () => {
  jest.replaceProperty(limits, 'tripsEndedAtOnce', 1);
  const { renter, car } = await world.trip('confirmed', { inHours: 48 });
  await world.book(renter, car, { inHours: 72 });
  await world.book(renter, car, { inHours: 96 });
  await deleteAccount(renter);
  expect(await returned()).toEqual([5500, 5500, 5500]);
});

test('a trip that has started without a check-in closes as a no-show', async () => {
  const { renter, booking } = await world.trip('confirmed');
  await world.passTo(booking.start);
  expect((await previewOf(renter)).trips).toMatchObject([{ refund: 0 }]);
  await deleteAccount(renter);
  await world.passTo(booking.end);
  await world.pass(HOUR);
  expect(await statusOf(booking)).toBe('cancelled');
  expect(await world.all('leavers')).toEqual([]);
});

test('the login, Apple’s token, installations and cards go, also after an outage', async () => {
  const leaver = await world.person(zofia);
  const account = { provider: 'apple', email: zofia.email, nonce: 'raw' };
  const signIn = async authorizationCode =>
    world.callAs(null)('signIn.withPlatform', {
      locale: 'en',
      proof: {
        provider: 'apple',
        idToken: await signIdToken(account, world.now()),
        nonce: 'raw',
        name: '',
        authorizationCode,
      },
    });
  await signIn('first');
  await world.server.auth.createUser({ uid: leaver.id });
  await leaver.call('installation.register', { token: 'phone' });

  await world.control({ push: 'down', processor: 'down' });
  jest
    .spyOn(world.server.apple, 'revoke')
    .mockRejectedValueOnce(new GatewayDown('Apple is down'));
  await deleteAccount(leaver);
  const state = await world.observe();
  expect(state.appleTokens).toEqual({ refresh_first: 'live' });
  expect((await world.server.auth.listUsers()).users).toEqual([]);

  await world.control({ push: 'up', processor: 'up' });
  await world.pass(HOUR);
  expect(state.appleTokens).toEqual({ refresh_first: 'revoked' });
  expect(state.installations).toEqual({});
  expect(state.orders.at(-1)).toMatchObject({
    kind: 'removal',
    cardId: leaver.cardId,
  });
  for (const from of ['appleGrants', 'signInLinks', 'installations', 'jobs']) {
    expect(await world.all(from)).toEqual([]);
  }

  await signIn('second');
  const [fresh] = await world.all('users');
  expect(fresh.id).not.toBe(leaver.id);
  expect(fresh).toMatchObject({ licence: null, cards: [] });
});

test('an erasure that keeps being interrupted finishes, over many pages', async () => {
  const renter = await world.person(zofia);
  const { booking } = await world.trip('confirmed', { renter, inHours: 48 });
  await world.db.transact(async tx => {
    for (let index = 0; index < 450; index++) {
      const id = `many${index}`;
      tx.set('notices', { id, userId: renter.id, facts: { note: 'Zofia' } });
      tx.set('messages', {
        id,
        bookingId: booking.id,
        senderId: renter.id,
        text: 'Zofia here',
      });
    }
  });
  const preview = await previewOf(renter);
  const { transact } = world.db;
  let count = 0;
  jest
    .spyOn(world.db, 'transact')
    .mockImplementation(body =>
      ++count % 11 === 2 ? Promise.reject(new Error('Died')) : transact(body),
    );

  await deleteAccount(renter, preview);
  expect(await world.db.get('users', renter.id)).toBeNull();
  let sweeps = 0;
  while ((await world.all('jobs')).length > 0 && sweeps++ < 40) {
    await world.pass(HOUR);
  }
  expect(sweeps).toBeGreaterThan(1);
  expect(await scan(world, /Zofia/)).toEqual([]);
  expect((await world.all('messages')).map(({ text }) => text)).toEqual(
    Array(450).fill(ERASED),
  );
  expect(await returned()).toEqual([5500]);
});

test.each([
  ['approve', 'payoutPending'],
  ['declineCapture', 'accepted'],
])(
  'a no-show’s earnings refuse while its card is still to be charged: %s',
  async (card, afterwards) => {
    const capture = jest
      .spyOn(world.server.payments, 'capture')
      .mockRejectedValue(new GatewayDown('Down'));
    const { host, booking } = await world.trip('confirmed');
    await world.passTo(booking.end);
    expect(await statusOf(booking)).toBe('cancelled');
    expect((await previewOf(host)).blockers).toEqual([
      { code: 'payoutPending', facts: { amount: 4250, currency: 'USD' } },
    ]);
    expect(await outcomeOf(deleteAccount(host))).toBe('payoutPending');

    capture.mockRestore();
    await world.control({ card });
    await world.pass(HOUR);
    expect(await outcomeOf(deleteAccount(host))).toBe(afterwards);
  },
);
