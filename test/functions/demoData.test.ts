import { sumBy } from 'es-toolkit';
import { demoAccounts } from '@dev/demo/catalogue/people';
import { seedDemo } from '@dev/demo/seed';
import { deadlines } from '@domain/booking/deadlines';
import { testWorld } from '../support/world';

const world = testWorld();

test('the demo data gives each demo account something to do', async () => {
  // Every round of past trips is played alike, so one is enough.
  await seedDemo(world, 1);
  const { renter, host, support } = demoAccounts;
  const [cars, trips, reviews, notices] = await Promise.all(
    ['vehicles', 'bookings', 'reviews', 'notices'].map(world.all),
  );

  expect(cars).toHaveLength(60);
  expect(cars.filter(car => car.ratingCount === 0).length).toBeGreaterThan(5);
  expect(cars.filter(car => car.ratingCount > 0).length).toBeGreaterThan(5);
  expect(sumBy(cars, car => car.ratingCount)).toBe(reviews.length / 2);

  const rented = trips.filter(trip => trip.renterId === renter);
  expect(rented.map(trip => trip.status).sort()).toEqual([
    'cancelled',
    'completed',
    'completed',
    'confirmed',
    'confirmed',
    'disputed',
    'requested',
  ]);
  expect(trips).toEqual(
    expect.arrayContaining(
      [
        { status: 'requested' },
        { status: 'active' },
        { awaitsHostReview: true },
      ].map(state => expect.objectContaining({ hostId: host, ...state })),
    ),
  );
  const queues = await world.callAs(support)('desk.counts', {});
  expect(Object.keys(queues).filter(name => !queues[name])).toEqual([]);
  expect(
    notices.filter(({ userId, read }) => userId === renter && !read),
  ).toHaveLength(3);

  const due = rented.find(
    trip =>
      trip.status === 'confirmed' && deadlines.checkInOpens(trip) <= Date.now(),
  );
  expect((await world.checkIn(due)).status).toBe('active');
});
