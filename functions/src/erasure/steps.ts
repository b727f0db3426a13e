import { ERASED, townOf } from '@domain/erasure';
import { paths } from '@domain/paths';
import * as pages from '@domain/queries/erasure';
import type { Query } from '@domain/queries/query';
import type { Collection, Records } from '@domain/records';
import type { Leaver } from '@domain/records/erasure';
import type { Run, Work } from '../core/run';
import { retireCar } from '../listing/retire';
import { forgetInstallation } from '../notices/installations';
import { deletePhoto } from '../photos/photoStore';
import { closeCase } from '../trips/escalate';
import { barLicence } from './barredLicences';
import { commitmentsOf, endCommitments } from './commitments';
import { eraseTrip } from './eraseTrip';
import { amend, maskFor, rewriteNotices, rewritten } from './words';

/** Does one page, and is safe to repeat. With more to do, it says how to go on. */
type Step = (
  run: Run,
  leaver: Leaver,
) => Promise<{ afterId?: string; waits?: boolean } | void>;

type PageOf<C extends Collection> = (
  userId: string,
  afterId: string | null,
  limit: number,
) => Query<C>;

/** Sized for one transaction, in which a deleted photo's bytes count too. */
const pageSizes = { records: 200, trips: 10, photos: 7, cars: 5 };

const each =
  <C extends Collection>(
    pageOf: PageOf<C>,
    erase: (work: Work, record: Records[C], leaver: Leaver, from: C) => unknown,
    size = pageSizes.records,
  ): Step =>
  (run, leaver) =>
    run.transact(async work => {
      const wanted = pageOf(leaver.id, leaver.afterId, size);
      const page = await work.list(wanted);
      for (const record of page) {
        await erase(work, record, leaver, wanted.from);
      }
      return { afterId: page[size - 1]?.id };
    });

const deleteEach = <C extends Collection>(pageOf: PageOf<C>) =>
  each(pageOf, (work, { id }, _leaver, from) => work.delete(from, id));

const eachTrip =
  (pageOf: PageOf<'bookings'>): Step =>
  async (run, leaver) => {
    const size = pageSizes.trips;
    const page = await run.db.list(pageOf(leaver.id, leaver.afterId, size));
    for (const trip of page) {
      await eraseTrip(run, leaver, trip);
    }
    return { afterId: page[size - 1]?.id };
  };

/** Those beyond what the deletion itself could end. */
const endLaterTrips: Step = (run, { id }) =>
  run.transact(async work => {
    const commitments = await commitmentsOf(work, id);
    await endCommitments(work, commitments);
    return { afterId: commitments.trips.find(trip => trip.refund > 0)?.id };
  });

const leaveBar: Step = (run, leaver) =>
  run.transact(work => barLicence(run, work, leaver));

const retireCars = each(
  pages.pageOfCars,
  (work, car) => {
    work.delete('withheldCars', car.id);
    return retireCar(work, {
      ...car,
      ...townOf(car),
      geohash: '',
      photoUrls: [],
    });
  },
  pageSizes.cars,
);

// A report stays open, because the danger to others has not gone.
const eraseOwnCases = each(pages.pageOfCases, async (work, own, leaver) => {
  amend(work, 'cases', own, {
    text: own.text && ERASED,
    answer: maskFor(leaver)(own.answer),
  });
  if (own.kind === 'question' && own.status === 'open') {
    await closeCase(work, own.id, '');
  }
});

const maskReports = each(pages.pageOfReportsAbout, (work, report, leaver) => {
  const mask = maskFor(leaver);
  amend(work, 'cases', report, rewritten(report, ['text', 'answer'], mask));
  return rewriteNotices(work, report.userId, [paths.help], mask);
});

const maskLog = each(pages.pageOfLogAbout, (work, entry, leaver) =>
  amend(work, 'deskLog', entry, rewritten(entry, ['reason'], maskFor(leaver))),
);

const deleteUnheldPhotos = each(
  pages.pageOfPhotos,
  (work, { id, bookingId }, { heldTripIds, licence }) => {
    const isHeld = heldTripIds.some(
      tripId => tripId === bookingId || id === licence?.photoUrl,
    );
    return isHeld || deletePhoto(work, id);
  },
  pageSizes.photos,
);

const awaitHeldTrips: Step = async (run, leaver) => {
  for (const id of leaver.heldTripIds) {
    await eraseTrip(run, leaver, await run.db.need('bookings', id));
  }
  await leaveBar(run, leaver);
  const stored = await run.db.get('leavers', leaver.id);
  return { waits: !!stored?.heldTripIds.length };
};

/** All that is erased of an account, in order. */
export const steps: Step[] = [
  endLaterTrips,
  retireCars,
  leaveBar,
  each(pages.pageOfInstallations, (work, { id }) =>
    forgetInstallation(work, id),
  ),
  each(pages.pageOfAppleGrants, (work, { id }) =>
    work.owe('syncAppleGrant', id),
  ),
  deleteEach(pages.pageOfSignInLinks),
  deleteEach(pages.pageOfDrafts),
  deleteEach(pages.pageOfDamageMarks),
  deleteEach(pages.pageOfNotices),
  deleteEach(pages.pageOfAnswers),
  eraseOwnCases,
  eachTrip(pages.pageOfTripsRented),
  eachTrip(pages.pageOfTripsHosted),
  deleteUnheldPhotos,
  awaitHeldTrips,
  deleteUnheldPhotos,
  maskReports,
  maskLog,
];
