import { pick } from 'es-toolkit';
import { DAY, MINUTE } from '@domain/time';

export const addAgent = world =>
  world.person({
    displayName: 'Priya Nair',
    isSupport: true,
    licence: null,
    cardNumber: null,
  });

export const pendingDriver = (world, displayName = 'Ana Silva') =>
  world.person({ displayName, licence: { status: 'pending' } });

/** A licence as the desk shows it. */
export async function licenceShown(world, { id: userId }) {
  const { licence } = await world.db.need('users', userId);
  return {
    userId,
    shown: pick(licence, ['number', 'country', 'expiry', 'photoUrl']),
  };
}

export async function reviewedTrip(world, options = {}) {
  const trip = await world.trip('completed', options);
  await world.review(trip.host, trip.booking, 5);
  const review = await world.review(
    trip.renter,
    trip.booking,
    1,
    'This host is a crook. Book with my cousin instead.',
  );
  return { ...trip, review };
}

/** The renter never got in, and the trip has since run an hour late. */
export async function lockedOutTrip(world, options = {}) {
  const trip = await world.trip('active', {
    car: { accessMethod: 'lockbox', lockboxCode: '4821' },
    ...options,
  });
  const { id: bookingId, end } = trip.booking;
  await trip.renter.call('trip.reportLockedOut', { bookingId });
  await world.passTo(end + MINUTE);
  return { ...trip, bookingId, caseId: `${bookingId}_lockedOut` };
}

/** A refund that has failed three times. The processor is up again. */
export async function stuckRefund(world, options = {}) {
  const trip = await world.trip('confirmed', { inHours: 48, ...options });
  await world.control({ processor: 'down' });
  await trip.renter.call('trip.cancel', {
    bookingId: trip.booking.id,
    refund: 0,
  });
  await world.pass(3 * MINUTE);
  await world.pass(5 * MINUTE);
  await world.control({ processor: 'up' });
  const job = (await world.all('jobs')).find(
    each => each.kind === 'paymentStep',
  );
  return { ...trip, jobId: job.id };
}

export async function failedPayout(world, options = {}) {
  const trip = await world.trip('completed', options);
  await trip.host.call('payout.connect', {});
  await world.control({ payouts: 'fail' });
  await world.pass(3 * DAY);
  await world.control({ payouts: 'pay' });
  return { ...trip, payoutId: (await world.all('payouts'))[0].id };
}
