import { deadlines } from '@domain/booking/deadlines';
import { DAY } from '@domain/time';
import { startRun } from '@server/core/run';
import { followCreated } from '@server/entryPoints';
import { runReviewTimer } from '@server/reviews/publish';
import { setReviewVisibility } from '@server/reviews/visibility';
import { deleteAccount } from '../support/erasure';
import { noticesOf, testWorld } from '../support/world';

const world = testWorld();

const visibilityOf = async ({ id }) =>
  (await world.db.need('reviews', id)).visibility;
const told = async person =>
  (await noticesOf(world, person))
    .filter(kind => kind.startsWith('review'))
    .sort();

async function ratingOf(from, { id }) {
  const { ratingSum, ratingCount, ratingAvg } = await world.db.need(from, id);
  return [ratingSum, ratingCount, ratingAvg];
}

test('the second review publishes both, once, however often triggers repeat', async () => {
  const { host, renter, car, booking } = await world.trip('completed');
  const first = await world.review(renter, booking, 4, 'Good');
  expect(first.visibility).toBe('sealed');
  expect(await ratingOf('vehicles', car)).toEqual([0, 0, 0]);
  const second = await world.review(host, booking, 5, '');
  await Promise.all(
    [first, second].map(({ id }) => followCreated(world.server, 'reviews', id)),
  );
  await world.pass(11 * DAY);
  expect([await visibilityOf(first), second.visibility]).toEqual([
    'public',
    'public',
  ]);
  expect(await ratingOf('vehicles', car)).toEqual([4, 1, 4]);
  expect(await ratingOf('profiles', host)).toEqual([4, 1, 4]);
  expect(await ratingOf('profiles', renter)).toEqual([5, 1, 5]);
  expect(await told(host)).toEqual(['reviewPublished']);
  expect(await told(renter)).toEqual(['reviewPublished']);
});

test('a lone review is published at ten days, and not before', async () => {
  const { host, renter, car, booking } = await world.trip('completed');
  const review = await world.review(renter, booking, 3, '');
  await world.passTo(deadlines.review(booking) - 1);
  expect(await visibilityOf(review)).toBe('sealed');
  await world.pass(1);
  expect(await visibilityOf(review)).toBe('public');
  await world.pass(DAY);
  expect(await ratingOf('vehicles', car)).toEqual([3, 1, 3]);
  expect(await told(host)).toEqual(['reviewPublished', 'reviewWaiting']);
  expect(await told(renter)).toEqual([]);
});

test('a review that the timer just missed is published on arrival', async () => {
  const { renter, booking } = await world.trip('completed');
  await world.passTo(deadlines.review(booking));
  expect((await world.review(renter, booking, 5, '')).visibility).toBe(
    'public',
  );
});

test('both are invited once, a day after check-out', async () => {
  const { host, renter, booking } = await world.trip('completed');
  const job = await world.db.need('jobs', `reviewTimer_${booking.id}`);
  await world.pass(DAY - 1);
  expect(await told(host)).toEqual([]);
  await world.pass(1);
  await runReviewTimer(startRun(world.server), job);
  expect([await told(host), await told(renter)]).toEqual([
    ['reviewInvited'],
    ['reviewInvited'],
  ]);
});

test('nobody is invited to review a deleted user', async () => {
  const { host, renter } = await world.trip('completed');
  await deleteAccount(renter);
  await world.pass(DAY);
  expect(await told(host)).toEqual([]);
});

test('hiding and restoring a review keeps the ratings true', async () => {
  const { host, renter, booking } = await world.trip('completed');
  const later = await world.trip('completed', { host, renter });
  const harsh = await world.review(renter, booking, 2, '');
  await world.review(renter, later.booking, 5, '');
  await world.pass(10 * DAY);
  const set = visibility =>
    startRun(world.server).transact(work =>
      setReviewVisibility(work, harsh.id, visibility),
    );
  await set('hidden');
  await set('hidden');
  await followCreated(world.server, 'reviews', harsh.id);
  expect(await ratingOf('profiles', host)).toEqual([5, 1, 5]);
  expect(await ratingOf('vehicles', { id: booking.vehicleId })).toEqual([
    0, 0, 0,
  ]);
  await set('public');
  expect(await ratingOf('profiles', host)).toEqual([7, 2, 3.5]);
});
