import { mapValues, range } from 'es-toolkit';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { collectClaim } from '@server/claims/collect';
import { startRun } from '@server/core/run';
import { answerRequest } from '@server/entryPoints';
import { claimedTrip, claimMoney, settledAt } from '../support/claims';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();

/** Accepts on a server that dies after that many transactions and processor calls. */
async function acceptAndDie({ renter, paying }, steps) {
  const { db, payments } = world.server;
  let left = steps;
  const mortal =
    step =>
    (...args) =>
      --left < 0 ? Promise.reject(new Error('died')) : step(...args);
  const dying = {
    ...world.server,
    db: { ...db, transact: mortal(db.transact) },
    payments: mapValues(payments, mortal),
  };
  await answerRequest(dying, renter.id, {
    action: 'claim.accept',
    requestId: 'tap',
    input: paying,
  });
}

/** Without pushes and mail, every step of a call is a step of the collection. */
async function quietClaim() {
  const noticeSettings = {
    pushTrips: false,
    pushMessages: false,
    mailUrgent: false,
  };
  const [host, renter] = await Promise.all(
    range(2).map(() => world.person({ noticeSettings })),
  );
  return claimedTrip(world, { host, renter });
}

const after = {
  accepting: 1,
  hold: 4,
  payment: 5,
  capture: 7,
  ledger: 8,
  all: 10,
};

test('the deaths below cover every step of a collection', async () => {
  const claimed = await quietClaim();
  await acceptAndDie(claimed, after.all);
  expect((await claimed.claim()).stage).toBe('paid');
});

test.each([
  ...range(1, after.all).map(steps => [steps, 2 * DAY]),
  [after.hold, 3 * MINUTE],
])(
  'dying after %i steps and swept %i ms later, it is charged once',
  async (steps, wait) => {
    const claimed = await quietClaim();
    await acceptAndDie(claimed, steps);
    expect((await claimed.claim()).stage).toBe('collecting');
    await world.pass(wait);
    await world.pass(2 * HOUR);
    expect(await claimMoney(world)).toEqual(settledAt(12_000));
    expect((await claimed.claim()).stage).toBe('paid');
    expect(await claimed.trip()).toMatchObject({
      status: 'completed',
      openClaimIds: [],
    });
    expect(await world.all('damageMarks')).toHaveLength(1);
  },
);

test.each(['accepting', 'hold', 'payment', 'capture', 'ledger'])(
  'withdrawn just after the %s, it costs the renter nothing',
  async step => {
    const claimed = await quietClaim();
    await acceptAndDie(claimed, after[step]);
    await claimed.withdraw();
    await world.pass(HOUR);
    expect((await claimed.claim()).stage).toBe('withdrawn');
    expect(await claimMoney(world)).toEqual(settledAt(0));
  },
);

test('a withdrawal while the hold is on its way releases it at once', async () => {
  const { renter, paying, withdraw, claim } = await claimedTrip(world);
  const { payments } = world.server;
  const createHold = order => withdraw().then(() => payments.createHold(order));
  await answerRequest(
    { ...world.server, payments: { ...payments, createHold } },
    renter.id,
    {
      action: 'claim.accept',
      requestId: 'tap',
      input: paying,
    },
  );
  expect((await claim()).stage).toBe('withdrawn');
  expect((await world.observe()).holds[1].state).toBe('released');
});

test('the job running three times at once charges once', async () => {
  const claimed = await quietClaim();
  await acceptAndDie(claimed, after.accepting);
  await Promise.all(
    range(3).map(() =>
      collectClaim(startRun(world.server), { subjectId: claimed.claimId }),
    ),
  );
  await world.pass(HOUR);
  expect(await claimMoney(world)).toEqual(settledAt(12_000));
  expect((await claimed.claim()).stage).toBe('paid');
});

test('an outage of days is not held against the renter', async () => {
  const { accept, claim, debts } = await claimedTrip(world);
  await world.control({ processor: 'down' });
  await accept();
  await world.pass(DAY);
  await world.pass(DAY);
  expect([(await claim()).stage, await debts()]).toEqual(['collecting', []]);
  await world.control({ processor: 'up' });
  await world.pass(HOUR);
  expect(await claimMoney(world)).toEqual(settledAt(12_000));
});

test.each(['decline', 'declineCapture'])(
  'on %s it stays open and bars booking until a card pays',
  async card => {
    const { accept, pay, claim, claimId, debts, renter, car } =
      await claimedTrip(world);
    await world.control({ card });
    await accept();
    await world.control({ card: 'approve' });
    expect(await claim()).toMatchObject({
      status: 'open',
      stage: 'cardDeclined',
    });
    expect(await debts()).toEqual([claimId]);
    expect(await outcomeOf(world.book(renter, car))).toBe('unpaidClaim');

    await pay();
    expect(await claimMoney(world)).toEqual(settledAt(12_000));
    expect(await outcomeOf(world.book(renter, car))).toBe('accepted');
  },
);

test('14 days after the first decline it closes, and the debt can still be paid', async () => {
  const { accept, pay, claim, claimId, debts, trip } = await claimedTrip(world);
  await world.control({ card: 'decline' });
  await accept();
  await world.pass(14 * DAY - 1);
  await pay();
  expect((await claim()).status).toBe('open');
  await world.pass(1);
  const closed = {
    status: 'rejected',
    stage: 'uncollected',
    closedAt: world.now(),
  };
  expect(await claim()).toMatchObject(closed);

  await world.pass(DAY);
  await pay();
  expect(await claim()).toMatchObject(closed);
  await world.control({ card: 'approve', processor: 'down' });
  await pay();
  expect(await trip()).toMatchObject({ status: 'completed', openClaimIds: [] });
  expect(await debts()).toEqual([claimId]);

  await world.control({ processor: 'up' });
  await world.pass(HOUR);
  expect([(await claim()).status, await debts()]).toEqual(['paid', []]);
  expect(await claimMoney(world)).toEqual(settledAt(12_000));
});

test.each([
  ['has no card', (tx, id) => tx.update('users', id, { cards: [] })],
  ['is gone', (tx, id) => tx.delete('users', id)],
])(
  'a claim upheld against a renter who %s ends uncollected',
  async (_, strip) => {
    const { contest, decide, claim, trip, renter } = await claimedTrip(world);
    await contest();
    await world.db.transact(async tx => strip(tx, renter.id));
    await decide(12_000);
    expect((await claim()).stage).toBe('cardDeclined');
    await world.pass(14 * DAY);
    expect((await claim()).stage).toBe('uncollected');
    expect(await trip()).toMatchObject({
      status: 'completed',
      openClaimIds: [],
    });
  },
);
