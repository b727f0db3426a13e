import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  collection,
  doc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {
  failingJobs,
  latestLog,
  pendingLicences,
} from '@domain/queries/support';
import { DAY } from '@domain/time';
import { monthOf } from '@domain/zones';
import { claimMoney, settledAt } from '../support/claims';
import { connectClients, isAllowed } from '../support/client';
import {
  addAgent,
  licenceShown,
  lockedOutTrip,
  pendingDriver,
  stuckRefund,
} from '../support/desk';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();
let agent;
beforeEach(async () => {
  agent = await addAgent(world);
});

const desk = (name, input) =>
  outcomeOf(agent.call(`desk.${name}`, { ...input, reason: 'Checked.' }));

test('the licence whose trip is soonest heads the queue, as trips come and go', async () => {
  const car = await world.car(await world.person());
  const first = async () => (await world.db.list(pendingLicences(1)))[0].id;
  const idle = await pendingDriver(world);
  await world.pass(1);
  const later = await pendingDriver(world);
  expect(await first()).toBe(idle.id);
  await world.book(later, car, { inHours: 90 });
  expect(await first()).toBe(later.id);

  const sooner = await world.person();
  const booking = await world.book(sooner, car, { inHours: 40 });
  const { shown } = await licenceShown(world, sooner);
  await sooner.call('account.submitLicence', { ...shown, number: 'X99999' });
  expect(await first()).toBe(sooner.id);
  await sooner.call('trip.cancel', { bookingId: booking.id, refund: 0 });
  expect(await first()).toBe(later.id);
  expect(await agent.call('desk.counts', {})).toMatchObject({
    licences: 3,
    claims: 0,
  });
});

test('a licence is not verified once edited, decided or expired', async () => {
  const ana = await pendingDriver(world);
  const seen = await licenceShown(world, ana);
  await ana.call('account.submitLicence', { ...seen.shown, number: 'X99999' });
  expect(await desk('verifyLicence', seen)).toBe('licenceChanged');
  const fresh = await licenceShown(world, ana);
  expect(await desk('rejectLicence', fresh)).toBe('accepted');
  expect(await desk('verifyLicence', fresh)).toBe('alreadyDone');
  const old = await world.person({
    licence: { status: 'pending', expiry: '2020-01-01' },
  });
  expect(await desk('verifyLicence', await licenceShown(world, old))).toBe(
    'licenceExpired',
  );
});

test('a refund of more than is left is refused, not capped', async () => {
  const { booking } = await world.trip('completed');
  const refund = amount => desk('refund', { bookingId: booking.id, amount });
  expect(await refund(5000)).toBe('accepted');
  expect(await refund(501)).toBe('refundTooLarge');
  expect(await refund(0)).toBe('invalidInput');
  expect(await refund(500)).toBe('accepted');
  expect((await world.observe()).holds[0].refunded).toBe(5500);
});

test('a suspension takes cars out of search, and gives back only those it took', async () => {
  const host = await world.person();
  const userId = host.id;
  const ids = [
    (await world.car(host)).id,
    (await world.car(host)).id,
    (await world.car(host)).id,
  ];
  const inSearch = async () =>
    (await Promise.all(ids.map(id => world.db.need('vehicles', id)))).map(
      car => car.status === 'active',
    );
  await host.call('listing.setStatus', {
    vehicleIds: [ids[1]],
    status: 'paused',
  });
  await desk('hideListing', { vehicleId: ids[0] });
  await desk('suspendUser', { userId });
  await desk('restoreListing', { vehicleId: ids[0] });
  await desk('hideListing', { vehicleId: ids[2] });
  expect(await inSearch()).toEqual([false, false, false]);
  await desk('reinstateUser', { userId });
  expect(await inSearch()).toEqual([true, false, false]);
  await desk('restoreListing', { vehicleId: ids[2] });
  expect(await inSearch()).toEqual([true, false, true]);
});

test('a renter who is suspended on a trip can finish it', async () => {
  const { renter, booking } = await world.trip('active');
  expect(await desk('suspendUser', { userId: renter.id })).toBe('accepted');
  await renter.call('trip.command', { bookingId: booking.id, kind: 'unlock' });
  expect((await world.checkOut(booking)).status).toBe('completed');
});

test.each([
  [false, 1500],
  [true, 0],
])(
  'settling a lockout, with the late charge waived: %s, charges %i',
  async (waived, amount) => {
    const { host, bookingId, caseId } = await lockedOutTrip(world);
    await desk('endTrip', { bookingId });
    expect(await claimMoney(world)).toEqual(settledAt(0));
    if (waived) {
      await desk('rejectClaim', { claimId: `${bookingId}_late` });
    }
    await desk('closeCase', { caseId });
    expect(await claimMoney(world)).toEqual(settledAt(amount));
    expect(await noticesOf(world, host)).toContain('tripCaseSettled');
    expect(await desk('closeCase', { caseId })).toBe('alreadyDone');
  },
);

test('support decides on a trip that a suspension kept from starting', async () => {
  const { renter, booking } = await world.trip('confirmed');
  await desk('suspendUser', { userId: renter.id });
  await world.passTo(booking.end);
  expect(await world.all('cases')).toMatchObject([
    { kind: 'noShow', status: 'open' },
  ]);
  expect(await desk('refund', { bookingId: booking.id, amount: 5500 })).toBe(
    'accepted',
  );
});

test('a sealed review cannot be made public from the desk', async () => {
  const { renter, booking } = await world.trip('completed');
  const { id: reviewId } = await world.review(renter, booking, 2);
  expect(await desk('hideReview', { reviewId })).toBe('notAllowed');
  expect(await desk('restoreReview', { reviewId })).toBe('notAllowed');
});

test('a retry that fails again stays in the queue, with its count of tries', async () => {
  const { jobId } = await stuckRefund(world);
  await world.control({ processor: 'down' });
  await desk('retryJob', { jobId });
  expect(await world.db.list(failingJobs(5))).toMatchObject([
    { id: jobId, attempts: 4, lastError: expect.any(String) },
  ]);
});

test('emissions count once, in the month that a trip is completed', async () => {
  const { booking, host } = await world.trip('completed');
  await host.call('trip.acceptCheckOut', { bookingId: booking.id });
  await world.pass(32 * DAY);
  await world.trip('completed', { hours: 3 });
  await world.trip('confirmed');
  expect(await world.all('offsetMonths')).toEqual([
    { id: monthOf(booking.completedAt, 'UTC'), grams: 1000, trips: 1 },
    { id: monthOf(world.now(), 'UTC'), grams: 600, trips: 1 },
  ]);
});

test('people and trips are found as they are typed or pasted', async () => {
  const renter = await world.person({ email: 'ana@example.com' });
  const { booking } = await world.trip('confirmed', { renter });
  const find = text => agent.call('desk.lookUp', { text });
  for (const text of [
    ' Ana@Example.COM ',
    'Ana Silva <ana@example.com>',
    'mailto:ana@example.com.',
    renter.id,
  ]) {
    expect(await find(text)).toEqual({ kind: 'user', id: renter.id });
  }
  for (const text of [
    `Référence ${booking.id}`,
    `#${booking.id.toUpperCase()}.`,
  ]) {
    expect(await find(text)).toEqual({ kind: 'trip', id: booking.id });
  }
  for (const text of ['bob@example.com', 'a/b', '__name__', '???']) {
    expect(await outcomeOf(find(text))).toBe('noMatch');
  }
  expect(await outcomeOf(renter.call('desk.lookUp', { text: renter.id }))).toBe(
    'notAllowed',
  );
  expect(await outcomeOf(renter.call('desk.counts', {}))).toBe('notAllowed');
});

test('only support reads the log, the offsets and failing jobs, and nobody writes them', async () => {
  const clients = await connectClients(world);
  const ana = await world.person();
  const reads = ({ id }, from, ...only) =>
    isAllowed(getDocs(query(collection(clients.as(id), from), ...only)));
  const failing = where(...failingJobs(1).where[0]);
  for (const [from, ...only] of [
    ['deskLog', where(...latestLog(1, agent.id).where[0])],
    ['offsetMonths'],
    ['jobs', failing],
  ]) {
    expect(await reads(agent, from, ...only)).toBe(true);
    expect(await reads(ana, from, ...only)).toBe(false);
    expect(
      await isAllowed(setDoc(doc(clients.as(agent.id), from, 'x'), {})),
    ).toBe(false);
  }
  expect(await reads(agent, 'jobs')).toBe(false);
  await clients.close();
});

test('the operator’s command grants and revokes the role, and is logged', async () => {
  // Inherited from the world, it keeps the command on the emulator.
  expect(process.env.FIRESTORE_EMULATOR_HOST).toBeTruthy();
  const { env } = process;
  const command = (...words) =>
    promisify(execFile)(
      'npm',
      ['run', '-s', 'support', '--', ...words, '--project', world.projectId],
      { env },
    );
  const ana = await world.person({ email: 'ana@example.com' });
  const atDesk = () => outcomeOf(ana.call('desk.counts', {}));
  await command('grant', ' Ana@Example.com');
  expect(await atDesk()).toBe('accepted');
  await command('revoke', 'ana@example.com');
  expect(await atDesk()).toBe('notAllowed');
  await expect(command('grant', 'bob@example.com')).rejects.toThrow(
    /Nobody has signed in/,
  );
  expect((await world.all('deskLog')).map(line => line.action).sort()).toEqual([
    'grantSupport',
    'revokeSupport',
  ]);
});
