import { doc, getDoc, setDoc } from 'firebase/firestore';
import { waitReason } from '@domain/earnings/earning';
import { failedPayouts } from '@domain/queries/hosting';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { sweepJobs } from '@server/entryPoints';
import { closeCase, escalate, tripCaseId } from '@server/trips/escalate';
import { connectClients, isAllowed } from '../support/client';
import { pendingPayoutOf, inTransaction, refund } from '../support/hosting';
import { noticesOf, testWorld } from '../support/world';

const world = testWorld();

async function hostedTrip(status = 'completed', options = {}) {
  const trip = await world.trip(status, options);
  await trip.host.call('payout.connect', {});
  return trip;
}

const pending = async host =>
  (await pendingPayoutOf(world.db, host.id)).map(each => each.amount);

const sent = async () =>
  (await world.observe()).orders
    .filter(order => order.kind === 'payout')
    .map(order => order.amount);

const whyItWaits = async ({ id, hostId }) =>
  waitReason(
    await world.db.need('earnings', id),
    (await world.db.need('users', hostId)).payoutStatus,
    world.now(),
  );

const sweepWith = payOut =>
  sweepJobs({
    ...world.server,
    payments: { ...world.server.payments, payOut },
  });

test('$80 with $20 of delivery pays $85 on the third day, and not before', async () => {
  const { host, booking } = await hostedTrip('completed', {
    hours: 26,
    inHours: 25,
    car: { deliveryEnabled: true },
    delivery: { lat: 37.77, lng: -122.42, address: '1 Some Street' },
  });
  await world.passTo(booking.completedAt + 3 * DAY - 1);
  expect(await whyItWaits(booking)).toBe('time');
  expect([await pending(host), await sent()]).toEqual([[8500], []]);

  await world.pass(1);
  expect([await pending(host), await sent()]).toEqual([[], [8500]]);
  expect(await world.all('payouts')).toMatchObject([
    {
      status: 'paid',
      bookingIds: [booking.id],
      trips: [{ lines: { subtotal: 8000, delivery: 2000, hostFee: -1500 } }],
    },
  ]);
  expect(await noticesOf(world, host)).toContain('payoutPaid');
});

test('a late cancellation pays half and a no-show all, three days after each stopped', async () => {
  const { host, renter, car, booking } = await hostedTrip('confirmed');
  const missed = await world.book(renter, car, { inHours: 10 });
  expect(await whyItWaits(booking)).toBe('trip');
  await renter.call('trip.cancel', { bookingId: booking.id, refund: 2750 });
  const cancelledAt = world.now();
  await world.passTo(missed.end);
  expect(await pending(host)).toEqual([2125 + 4250]);
  await world.passTo(cancelledAt + 3 * DAY);
  expect(await sent()).toEqual([2125]);
  await world.passTo(missed.end + 3 * DAY);
  expect(await sent()).toEqual([2125, 4250]);
});

test('a trip refunded in full leaves the earnings and the pending payout', async () => {
  const { host, renter, booking } = await hostedTrip('confirmed', {
    inHours: 48,
  });
  await renter.call('trip.cancel', { bookingId: booking.id, refund: 5500 });
  expect(await pending(host)).toEqual([]);
  expect(await world.all('earningMonths')).toMatchObject([{ earned: 0 }]);
  await world.pass(10 * DAY);
  expect(await world.all('payouts')).toEqual([]);
});

async function declinedLateClaim() {
  const { renter, car, booking } = await hostedTrip('active');
  await world.passTo(booking.end + 30 * MINUTE);
  await world.control({ card: 'decline' });
  await world.checkOut(booking);
  async function pay() {
    await world.control({ card: 'approve' });
    await renter.call('claim.pay', {
      claimId: `${booking.id}_late`,
      amount: 1500,
      cardId: renter.cardId,
    });
  }
  return { car, booking, pay };
}

test('a claim holds only its own trip, which is paid with it when it ends', async () => {
  const { car, booking, pay } = await declinedLateClaim();
  await world.control({ card: 'approve' });
  const other = await world.book(await world.person(), car);
  await world.control({ card: 'decline' });
  await world.checkOut(await world.checkIn(other));
  await world.pass(4 * DAY);
  expect(await whyItWaits(booking)).toBe('claim');
  expect(await world.all('payouts')).toMatchObject([
    { bookingIds: [other.id] },
  ]);
  await pay();
  expect(await sent()).toEqual([4250, 4250 + 1500]);
});

test('a claim that is paid after its trip was paid out follows in a payout of its own', async () => {
  const { pay } = await declinedLateClaim();
  await world.pass(15 * DAY);
  expect(await sent()).toEqual([4250]);
  await pay();
  expect(await sent()).toEqual([4250, 1500]);
});

test('a support case holds a payout until it is closed', async () => {
  const { booking } = await hostedTrip();
  await inTransaction(world, work => escalate(work, booking.id, 'overdue'));
  await world.pass(5 * DAY);
  expect([await whyItWaits(booking), await sent()]).toEqual(['support', []]);
  await inTransaction(world, work =>
    closeCase(work, tripCaseId(booking.id, 'overdue'), 'Settled'),
  );
  expect(await sent()).toEqual([4250]);
});

test('a refund under way holds a payout, which is then the smaller for it', async () => {
  const { booking } = await hostedTrip();
  await world.control({ processor: 'down' });
  await refund(world, booking, 1100);
  await world.pass(4 * DAY);
  expect(await whyItWaits(booking)).toBe('payment');
  await world.control({ processor: 'up' });
  await world.pass(HOUR);
  expect(await sent()).toEqual([3400]);
});

test('a refund after a payout is taken from the next that can bear it', async () => {
  const { host, renter, car, booking } = await hostedTrip();
  await world.pass(3 * DAY);
  await refund(world, booking, 5500);
  expect(await whyItWaits(booking)).toBe('deduction');
  for (const hours of [2, 4]) {
    expect([await pending(host), await sent()]).toEqual([[], [4250]]);
    const next = await world.book(renter, car, { hours });
    await world.checkOut(await world.checkIn(next));
    await world.pass(3 * DAY);
  }
  expect(await sent()).toEqual([4250, 1700 + 3400 - 4250]);
});

test('money waits for an account, and goes out when the job finds it active', async () => {
  const { host, booking } = await world.trip('completed');
  await world.pass(3 * DAY);
  expect(await noticesOf(world, host)).toContain('payoutAccountNeeded');
  await world.control({ payoutAccounts: 'pending' });
  expect((await host.call('payout.connect', {})).url).toMatch(/^https:/);
  await world.pass(HOUR);
  expect([await whyItWaits(booking), await sent()]).toEqual(['account', []]);
  await world.control({ payoutAccounts: 'active' });
  await world.pass(HOUR);
  expect(await sent()).toEqual([4250]);
});

test('a declined payout shows as failed, and is paid a day later under a new reference', async () => {
  const { host } = await hostedTrip();
  await world.control({ payouts: 'fail' });
  await world.pass(3 * DAY);
  expect(await world.db.list(failedPayouts(10))).toMatchObject([
    { failure: { reason: 'bankRefused', retryAt: world.now() + DAY } },
  ]);
  await world.control({ payouts: 'pay' });
  await world.pass(DAY - 1);
  expect([await pending(host), await sent()]).toEqual([[4250], []]);
  await world.pass(1);
  expect(await world.all('payouts')).toMatchObject([
    { status: 'paid', tries: 2, failure: null },
  ]);
  expect((await world.observe()).orders.at(-1).reference).toMatch(/_2$/);
});

test.each([
  [1100, [3400]],
  [5500, []],
])(
  'a failed payout refunded by %i pays only what is left',
  async (back, paid) => {
    const { host, booking } = await hostedTrip();
    await world.control({ payouts: 'fail' });
    await world.pass(3 * DAY);
    await refund(world, booking, back);
    await world.control({ payouts: 'pay' });
    await world.pass(DAY);
    expect([await pending(host), await sent()]).toEqual([[], paid]);
    expect(await world.db.list(failedPayouts(10))).toEqual([]);
  },
);

test('a payout whose reply is lost is not paid again once its key is forgotten', async () => {
  const { host } = await hostedTrip();
  await world.setClock(world.now() + 3 * DAY);
  await sweepWith(async order => {
    await world.server.payments.payOut(order);
    throw new Error('died');
  });
  expect(await world.all('payouts')).toMatchObject([{ status: 'scheduled' }]);
  await world.pass(2 * DAY);
  expect([await pending(host), await sent()]).toEqual([[], [4250]]);
});

test('a declined try whose twin went through is not paid again', async () => {
  const { host } = await hostedTrip();
  await world.setClock(world.now() + 3 * DAY);
  await sweepWith(async order => {
    await world.server.payments.payOut(order);
    return { declined: 'bankRefused' };
  });
  await world.pass(DAY);
  expect([await pending(host), await sent()]).toEqual([[], [4250]]);
});

test('sweeps that overlap each other and a connecting host make one payout', async () => {
  const { host, renter, car } = await world.trip('completed');
  await world.checkOut(await world.checkIn(await world.book(renter, car)));
  await world.setClock(world.now() + 3 * DAY);
  await Promise.all([
    world.sweep(),
    world.sweep(),
    host.call('payout.connect', {}),
  ]);
  expect(await sent()).toEqual([8500]);
});

test('only the host reads their money, and nobody writes it', async () => {
  const { host, renter } = await hostedTrip();
  await world.pass(3 * DAY);
  const clients = await connectClients(world);
  for (const from of ['balances', 'earnings', 'earningMonths', 'payouts']) {
    const [record] = await world.all(from);
    const as = person => doc(clients.as(person?.id), from, record.id);
    const allowed = await Promise.all(
      [
        getDoc(as(host)),
        getDoc(as(renter)),
        getDoc(as(null)),
        setDoc(as(host), record),
      ].map(isAllowed),
    );
    expect([from, ...allowed]).toEqual([from, true, false, false, false]);
  }
  await clients.close();
});

test('a failed payout that a refund has used up is dropped, though its host has left', async () => {
  const { host, booking } = await hostedTrip();
  await world.control({ payouts: 'fail' });
  await world.pass(3 * DAY);
  await refund(world, booking, booking.total);
  await host.call('account.delete', { shown: [] });
  await world.control({ payouts: 'pay' });
  await world.pass(DAY);
  expect([await world.all('payouts'), await sent()]).toEqual([[], []]);
});
