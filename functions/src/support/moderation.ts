import { carName } from '@domain/format';
import { paths } from '@domain/paths';
import { carsOfHost } from '@domain/queries/core';
import { idField } from '@domain/schemas/fields';
import { refuseIf } from '../core/action';
import type { Work } from '../core/run';
import { tell } from '../notices/tell';
import { setReviewVisibility } from '../reviews/visibility';
import { factsOf } from '../trips/record';
import { deskAction } from './deskAction';
import { findCar, findReview, findUser } from './matters';
import { saveModeratedCar } from './saveModeratedCar';

export async function setSuspended(
  work: Work,
  userId: string,
  suspended: boolean,
) {
  work.update('users', userId, { suspended });
  const cars = await work.list(carsOfHost(userId));
  await Promise.all(cars.map(car => saveModeratedCar(work, car)));
}

export const userAction = (name: 'suspendUser' | 'reinstateUser') =>
  deskAction(name, {
    input: { userId: idField },
    find: findUser,
    async act(work, user, { reason: note }) {
      const suspended = name === 'suspendUser';
      refuseIf(user.suspended === suspended && 'alreadyDone');
      await setSuspended(work, user.id, suspended);
      const notice = suspended ? 'accountSuspended' : 'accountReinstated';
      await tell(work, user.id, notice, { note }, paths.help);
    },
  });

export const listingAction = (name: 'hideListing' | 'restoreListing') =>
  deskAction(name, {
    input: { vehicleId: idField },
    find: findCar,
    async act(work, car, { reason: note }) {
      const hidden = name === 'hideListing';
      refuseIf(car.status === 'deleted' && 'notFound');
      refuseIf(car.hidden === hidden && 'alreadyDone');
      await saveModeratedCar(work, { ...car, hidden });
      const notice = hidden ? 'listingHidden' : 'listingRestored';
      const facts = { car: carName(car), note };
      await tell(work, car.hostId, notice, facts, paths.car(car.id));
    },
  });

export const reviewAction = (name: 'hideReview' | 'restoreReview') =>
  deskAction(name, {
    input: { reviewId: idField },
    find: findReview,
    async act(work, review, { reason: note }) {
      const [from, to, notice] =
        name === 'hideReview'
          ? (['public', 'hidden', 'reviewHidden'] as const)
          : (['hidden', 'public', 'reviewRestored'] as const);
      refuseIf(review.visibility === 'sealed' && 'notAllowed');
      refuseIf(review.visibility !== from && 'alreadyDone');
      await setReviewVisibility(work, review.id, to);
      const trip = await work.need('bookings', review.bookingId);
      for (const userId of [review.authorId, review.subjectId]) {
        await tell(
          work,
          userId,
          notice,
          factsOf(trip, { note }),
          paths.trip(trip.id),
        );
      }
    },
  });
