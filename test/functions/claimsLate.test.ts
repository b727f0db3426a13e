import { HOUR, MINUTE } from '@domain/time';
import { sweepJobs } from '@server/entryPoints';
import { claimMoney, lateTrip, settledAt } from '../support/claims';
import { noticesOf, outcomeOf, testWorld } from '../support/world';

const world = testWorld();

test('61 min late and three sweeps make one late claim of $30, charged at check-out', async () => {
  const { booking, claim, claimId, trip } = await lateTrip(world);
  await Promise.all([world.sweep(), world.sweep()]);
  expect(await world.all('claims')).toMatchObject([
    { type: 'late', amount: 3000, status: 'open' },
  ]);
  expect(await trip()).toMatchObject({
    status: 'active',
    openClaimIds: [claimId],
  });
  expect(await claimMoney(world)).toEqual(settledAt(0));

  expect(await world.checkOut(booking)).toMatchObject({
    status: 'completed',
    openClaimIds: [],
  });
  expect((await claim()).status).toBe('paid');
  expect(await claimMoney(world)).toEqual(settledAt(3000));
});

test('waived while it accrues, later hours are neither charged nor announced', async () => {
  const { booking, claim, renter, waive } = await lateTrip(world);
  await waive();
  await world.pass(3 * HOUR);
  const warnings = (await noticesOf(world, renter)).filter(
    kind => kind === 'youAreLate',
  );
  expect(warnings).toHaveLength(1);
  expect(await world.checkOut(booking)).toMatchObject({
    lateHours: 5,
    openClaimIds: [],
  });
  expect(await claim()).toMatchObject({ stage: 'waived', status: 'rejected' });
  expect(await claimMoney(world)).toEqual(settledAt(0));
});

test('waived while unpaid, the debt leaves the renter', async () => {
  const { booking, claimId, debts, trip, waive } = await lateTrip(world);
  await world.control({ card: 'decline' });
  expect(await world.checkOut(booking)).toMatchObject({
    status: 'completed',
    openClaimIds: [claimId],
  });
  expect(await debts()).toEqual([claimId]);
  await waive();
  expect([await debts(), (await trip()).openClaimIds]).toEqual([[], []]);
});

test.each([
  ['the host', late => late.waive()],
  ['support', late => late.decide(0)],
])(
  'waived by %s after it was paid, that payment alone is refunded',
  async (_, waive) => {
    const late = await lateTrip(world);
    await world.checkOut(late.booking);
    expect(await outcomeOf(late.decide(1000))).toBe('lateClaimIsWhole');
    await waive(late);
    expect((await late.trip()).payments).toMatchObject([
      { keep: 5500, refunded: 0 },
      { keep: 0, hostKeeps: 0, refunded: 3000 },
    ]);
    expect(await claimMoney(world)).toEqual(settledAt(0));
    expect(await outcomeOf(waive(late))).toBe('claimChanged');
  },
);

test('waived while the capture is on its way, the money goes straight back', async () => {
  const { booking, claim, waive } = await lateTrip(world);
  await world.control({ processor: 'down' });
  await world.checkOut(booking);
  await world.control({ processor: 'up' });
  await world.setClock(world.now() + 3 * MINUTE);
  const { payments } = world.server;
  const capture = order => waive().then(() => payments.capture(order));
  await sweepJobs({ ...world.server, payments: { ...payments, capture } });
  expect((await claim()).stage).toBe('waived');
  expect((await world.observe()).holds[1].refunded).toBe(3000);
  expect(await claimMoney(world)).toEqual(settledAt(0));
});

test('a renter who could not get in is not charged for lateness meanwhile', async () => {
  const { booking, renter } = await world.trip('active', {
    car: { accessMethod: 'lockbox' },
  });
  await renter.call('trip.reportLockedOut', { bookingId: booking.id });
  await world.passTo(booking.end + MINUTE);
  await world.checkOut(booking);
  expect(await world.all('claims')).toMatchObject([
    { stage: 'accruing', amount: 1500 },
  ]);
  expect(await claimMoney(world)).toEqual(settledAt(0));
});
