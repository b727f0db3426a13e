import { actions } from '@server/registry';
import { claimedTrip, claimMoney, settledAt } from '../support/claims';
import {
  addAgent,
  failedPayout,
  licenceShown,
  lockedOutTrip,
  pendingDriver,
  reviewedTrip,
  stuckRefund,
} from '../support/desk';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();
const reason = 'The evidence is clear.';

const stored = (from, id) => () => world.db.need(from, id);
const firstHold = async () => (await world.observe()).holds[0];

async function onLicence(expected, notice) {
  const ana = await pendingDriver(world);
  return {
    input: await licenceShown(world, ana),
    parties: [ana],
    notice,
    read: stored('users', ana.id),
    expected: { licence: expected },
  };
}

async function onUser(suspended, notice) {
  const ana = await world.person({ suspended: !suspended, cardNumber: null });
  return {
    input: { userId: ana.id },
    parties: [ana],
    notice,
    read: stored('users', ana.id),
    expected: { suspended },
  };
}

async function onCar(expected, notice) {
  const host = await world.person();
  const { id } = await world.car(host);
  return {
    input: { vehicleId: id },
    parties: [host],
    notice,
    read: stored('vehicles', id),
    expected,
  };
}

async function onReview(ratingCount, notice) {
  const { host, renter, car, review } = await reviewedTrip(world);
  return {
    input: { reviewId: review.id },
    parties: [renter, host],
    notice,
    read: stored('vehicles', car.id),
    expected: { ratingCount },
  };
}

async function onTrip(status, notice, more = {}) {
  const { host, renter, booking } = await world.trip(status);
  return {
    input: { bookingId: booking.id, ...more },
    parties: [renter, host],
    notice,
    read: stored('bookings', booking.id),
  };
}

async function onClaim(amount, notice) {
  const { host, renter, claimId, contest } = await claimedTrip(world);
  await contest();
  return {
    input: amount ? { claimId, amount } : { claimId },
    parties: [renter, host],
    notice,
    read: () => claimMoney(world),
    expected: settledAt(amount),
  };
}

async function after(agent, action, setUp) {
  const row = await setUp;
  await agent.call(action, { ...row.input, reason: 'A mistake.' });
  return row;
}

const rows = {
  verifyLicence: () => onLicence({ status: 'verified' }, 'licenceVerified'),
  rejectLicence: () =>
    onLicence(
      { status: 'rejected', rejectionReason: reason },
      'licenceRejected',
    ),
  suspendUser: () => onUser(true, 'accountSuspended'),
  reinstateUser: () => onUser(false, 'accountReinstated'),
  hideListing: () => onCar({ hidden: true, status: 'paused' }, 'listingHidden'),
  restoreListing: agent =>
    after(
      agent,
      'desk.hideListing',
      onCar({ hidden: false, status: 'active' }, 'listingRestored'),
    ),
  hideReview: () => onReview(0, 'reviewHidden'),
  restoreReview: agent =>
    after(agent, 'desk.hideReview', onReview(1, 'reviewRestored')),
  refund: async () => ({
    ...(await onTrip('completed', 'supportRefunded', { amount: 1100 })),
    read: firstHold,
    expected: { refunded: 1100 },
  }),
  cancelTrip: async () => ({
    ...(await onTrip('confirmed', 'supportCancelled')),
    expected: { status: 'cancelled', payments: [{ refunded: 5500 }] },
  }),
  endTrip: async () => ({
    ...(await onTrip('active', 'supportEndedTrip')),
    expected: { status: 'completed', checkOut: null },
  }),
  upholdClaim: () => onClaim(8000, 'claimUpheld'),
  rejectClaim: () => onClaim(0, 'claimRejected'),
  async closeCase() {
    const { host, renter, bookingId, caseId } = await lockedOutTrip(world);
    return {
      input: { caseId },
      parties: [renter, host],
      told: [renter],
      notice: 'supportAnswered',
      read: stored('bookings', bookingId),
      expected: { lockedOut: { settled: true }, holdingCaseIds: [] },
    };
  },
  async retryJob() {
    const { host, renter, jobId } = await stuckRefund(world);
    return {
      input: { jobId },
      parties: [renter, host],
      told: [renter],
      notice: 'refundSent',
      read: firstHold,
      expected: { refunded: 5500 },
    };
  },
  async retryPayout() {
    const { host, payoutId } = await failedPayout(world);
    return {
      input: { payoutId },
      parties: [host],
      notice: 'payoutPaid',
      read: stored('payouts', payoutId),
      expected: { status: 'paid' },
    };
  },
};

test('every desk action that takes a reason has a row here', () => {
  const names = Object.keys(actions).filter(
    name => name.startsWith('desk.') && 'reason' in actions[name].input,
  );
  expect(names.sort()).toEqual(
    Object.keys(rows)
      .map(name => `desk.${name}`)
      .sort(),
  );
});

test.each(Object.keys(rows))(
  '%s is for an impartial agent with a reason, happens once, is logged and is told',
  async name => {
    const agent = await addAgent(world);
    const row = await rows[name](agent);
    const { parties, told = parties } = row;
    const input = { ...row.input, reason };
    const act = (person, more = {}, requestId?) =>
      outcomeOf(person.call(`desk.${name}`, { ...input, ...more }, requestId));

    expect(await act(parties[0])).toMatch(/notAllowed|suspended/);
    expect(await act(await world.person())).toBe('notAllowed');
    for (const party of parties) {
      const before = await world.db.need('users', party.id);
      const store = user =>
        world.db.transact(async tx => tx.set('users', user));
      await store({ ...before, isSupport: true, suspended: false });
      expect(await act(party)).toBe('ownCase');
      await store(before);
    }
    expect(await act(agent, { reason: '  ' })).toBe('invalidInput');
    expect(await act(agent, { reason: `Ask ${parties[0].email}.` })).toBe(
      'reasonNamesPerson',
    );

    expect(await act(agent, {}, 'same')).toBe('accepted');
    expect(await act(agent, {}, 'same')).toBe('accepted');
    expect(await row.read()).toMatchObject(row.expected);
    expect(
      (await world.all('deskLog')).filter(line => line.action === name),
    ).toMatchObject([
      {
        actorId: agent.id,
        reason,
        partyIds: parties.map(party => party.id),
        money: input.amount ? { amount: input.amount, currency: 'USD' } : null,
      },
    ]);
    for (const person of told) {
      expect(
        (await noticesOf(world, person)).filter(kind => kind === row.notice),
      ).toHaveLength(1);
    }
  },
);
