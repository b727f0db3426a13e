import { limits } from '../limits';
import type { Collection } from '../records';
import type { ClaimStage } from '../records/claims';
import { query, type Field } from './query';

const pageOf =
  <C extends Collection>(
    from: C,
    field: Field<C>,
    operator: '==' | 'array-contains' = '==',
  ) =>
  (id: string, afterId: string | null, limit: number) =>
    query(from, {
      where: [[field, operator, id]],
      orderBy: [['__name__', 'asc']],
      after: afterId ? [afterId] : undefined,
      limit,
    });

export const pageOfAnswers = pageOf('answers', 'userId');
export const pageOfAppleGrants = pageOf('appleGrants', 'userId');
export const pageOfCars = pageOf('vehicles', 'hostId');
export const pageOfCases = pageOf('cases', 'userId');
export const pageOfDamageMarks = pageOf('damageMarks', 'hostId');
export const pageOfDrafts = pageOf('listings', 'hostId');
export const pageOfInstallations = pageOf('installations', 'userId');
export const pageOfLogAbout = pageOf('deskLog', 'partyIds', 'array-contains');
export const pageOfMessages = pageOf('messages', 'bookingId');
export const pageOfNotices = pageOf('notices', 'userId');
export const pageOfPhotos = pageOf('photos', 'ownerId');
export const pageOfReportsAbout = pageOf('cases', 'report.ownerId');
export const pageOfSignInLinks = pageOf('signInLinks', 'userId');
export const pageOfTripsHosted = pageOf('bookings', 'hostId');
export const pageOfTripsRented = pageOf('bookings', 'renterId');

export const noticesLeadingTo = (userId: string, paths: string[]) =>
  query('notices', {
    where: [
      ['userId', '==', userId],
      ['path', 'in', paths],
    ],
    limit: 2000,
  });

const unsettled: ClaimStage[] = [
  'accruing',
  'awaitingRenter',
  'withSupport',
  'collecting',
  'cardDeclined',
  'uncollected',
];

export const unsettledClaimsOf = (userId: string) =>
  query('claims', {
    where: [
      ['partyIds', 'array-contains', userId],
      ['stage', 'in', unsettled],
    ],
    limit: limits.tripsEndedAtOnce,
  });

/** Of trips that are over, but whose money is not settled. */
export const heldEarningsOf = (hostId: string) =>
  query('earnings', {
    where: [
      ['hostId', '==', hostId],
      ['heldBy', 'in', ['payment', 'claim', 'support']],
    ],
    limit: limits.tripsEndedAtOnce,
  });
