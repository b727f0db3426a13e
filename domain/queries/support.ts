import type { ClaimStage } from '../records/claims';
import { tripCaseKinds, type SupportCase } from '../records/support';
import type { Party } from '../records/trips';
import { query } from './query';

/** The rules let support read a job from this try on. */
const FAILING_FROM_TRY = 3;

export const pendingLicences = (limit: number) =>
  query('users', {
    where: [['licence.status', '==', 'pending']],
    orderBy: [
      ['licence.neededAt', 'asc'],
      ['licence.submittedAt', 'asc'],
    ],
    limit,
  });

const claimsAt = (stage: ClaimStage) => (limit: number) =>
  query('claims', {
    where: [['stage', '==', stage]],
    orderBy: [['createdAt', 'asc']],
    limit,
  });

export const claimsToDecide = claimsAt('withSupport');
export const declinedClaims = claimsAt('cardDeclined');

/** The rules refuse a query of the desk that could find what its agent may not read. */
const shownTo = (agentId: string): ['hiddenFrom', '!=', string] => [
  'hiddenFrom',
  '!=',
  agentId,
];

const openCases =
  (kinds: readonly SupportCase['kind'][]) => (limit: number, agentId: string) =>
    query('cases', {
      where: [
        ['status', '==', 'open'],
        ['kind', 'in', kinds],
        shownTo(agentId),
      ],
      orderBy: [['createdAt', 'asc']],
      limit,
    });

export const openTripCases = openCases(tripCaseKinds);
export const openQuestions = openCases(['question']);
export const openReports = openCases(['report']);

export const failingJobs = (limit: number) =>
  query('jobs', {
    where: [['attempts', '>=', FAILING_FROM_TRY]],
    orderBy: [['attempts', 'desc']],
    limit,
  });

const casesBy =
  (field: 'userId' | 'bookingId') => (id: string, limit: number) =>
    query('cases', {
      where: [[field, '==', id]],
      orderBy: [['createdAt', 'desc']],
      limit,
    });

export const casesOfUser = casesBy('userId');
export const casesOfTrip = casesBy('bookingId');

const deskCasesBy =
  (field: 'userId' | 'bookingId') =>
  (id: string, limit: number, agentId: string) =>
    query('cases', {
      where: [[field, '==', id], shownTo(agentId)],
      orderBy: [['createdAt', 'desc']],
      limit,
    });

export const deskCasesOfUser = deskCasesBy('userId');
export const deskCasesOfTrip = deskCasesBy('bookingId');

export const openReportOn = (subjectId: string, userId: string) =>
  query('cases', {
    where: [
      ['userId', '==', userId],
      ['report.id', '==', subjectId],
      ['status', '==', 'open'],
    ],
    limit: 1,
  });

/** More than the first, since one transaction may stop several. */
export const soonestTripsOf = (renterId: string) =>
  query('bookings', {
    where: [
      ['renterId', '==', renterId],
      ['status', 'in', ['requested', 'confirmed']],
    ],
    orderBy: [['start', 'asc']],
    limit: 5,
  });

const latestTripsAs = (party: Party) => (userId: string, limit: number) =>
  query('bookings', {
    where: [[`${party}Id`, '==', userId]],
    orderBy: [['start', 'desc']],
    limit,
  });

export const tripsRentedBy = latestTripsAs('renter');
export const tripsHostedBy = latestTripsAs('host');

export const allClaimsOfTrip = (bookingId: string) =>
  query('claims', { where: [['bookingId', '==', bookingId]], limit: 3 });

export const allReviewsOfTrip = (bookingId: string) =>
  query('reviews', { where: [['bookingId', '==', bookingId]], limit: 2 });

/** An agent must not see a review of themselves while it is sealed. */
export const deskReviewsOfTrip = (
  bookingId: string,
  limit: number,
  agentId: string,
) =>
  query('reviews', {
    where: [
      ['bookingId', '==', bookingId],
      ['subjectId', '!=', agentId],
    ],
    limit,
  });

export const latestLog = (limit: number, agentId: string) =>
  query('deskLog', {
    where: [shownTo(agentId)],
    orderBy: [['at', 'desc']],
    limit,
  });

export const logAbout = (userId: string, limit: number, agentId: string) =>
  query('deskLog', {
    where: [['partyIds', 'array-contains', userId], shownTo(agentId)],
    orderBy: [['at', 'desc']],
    limit,
  });

export const latestOffsets = (limit: number) =>
  query('offsetMonths', { orderBy: [['id', 'desc']], limit });
