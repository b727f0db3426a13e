import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { difference, uniq } from 'es-toolkit';
import { fetchList } from '@/services/records.service';
import { isAllowed } from '../support/client';
import { testRules, tripOf } from '../support/rules';

const { as } = testRules();

const queries = Object.assign(
  {},
  ...difference(readdirSync('domain/queries'), ['query.ts']).map(file =>
    require(`../../domain/queries/${file}`),
  ),
);

const me = 'owner';
const trip = tripOf(me).id;
const range = { first: '2027-01', last: '2027-12' };
const rows = (user, ...groups) =>
  groups.flatMap(([args, ...names]) => names.map(name => [name, user, args]));

const appQueries = [
  ...rows(
    'signedOut',
    [[range, 9], 'carsInRange'],
    [['van', range, 9], 'carsOfTypeInRange'],
    [[['cell'], 9], 'carCountsOf'],
    [[me], 'carsOfHost'],
  ),
  ...rows('stranger', [
    ['id', 9],
    'publicReviewsOfTrip',
    'reviewsOfCar',
    'reviewsOfPerson',
  ]),
  ...rows(
    me,
    [
      [me, 9],
      'aFailedPayoutOf',
      'activeTripsOfHost',
      'activeTripsOfRenter',
      'carSecretsOfHost',
      'casesOfUser',
      'checkOutsToReview',
      'latestNotices',
      'nextReturnsOfHost',
      'nextStartsOfHost',
      'pastTripsOfHost',
      'pastTripsOfRenter',
      'payoutsOfHost',
      'requestsToHost',
      'threadsOf',
      'unreadNotices',
      'unreadThreads',
      'upcomingTripsOfHost',
      'upcomingTripsOfRenter',
      'waitingEarnings',
    ],
    [[me, ['active']], 'anyTripOfRenter'],
    [[me, 'car', 9], 'blocksOfCar', 'latestBookingFor', 'tripBlockAt'],
    [['car', me, 9], 'damageOfCar', 'inspectedTripsOfCar'],
    [
      [trip, me, 9],
      'claimsOfTrip',
      'eventsOfOwnTrip',
      'tripLedgerOfHost',
      'tripLedgerOfRenter',
    ],
    [[trip, 9], 'latestMessages'],
    [[me, range], 'earningMonthsOf'],
    [
      [{ ...range, hostId: me, currency: 'USD' }, undefined, 9],
      'ledgerPageOfHost',
    ],
  ),
  ...rows(
    'support',
    [
      [9, 'support'],
      'claimsToDecide',
      'declinedClaims',
      'failedPayouts',
      'failingJobs',
      'latestLog',
      'latestOffsets',
      'openQuestions',
      'openReports',
      'openTripCases',
      'pendingLicences',
    ],
    [
      [trip, 9, 'support'],
      'allClaimsOfTrip',
      'deskReviewsOfTrip',
      'deskCasesOfTrip',
      'eventsOfTrip',
      'latestMessages',
    ],
    [
      [me, 9, 'support'],
      'deskCasesOfUser',
      'logAbout',
      'payoutsOfHost',
      'tripsHostedBy',
      'tripsRentedBy',
    ],
  ),
];

test('every query that the app names has a row', () => {
  const named = execFileSync(
    'git',
    [
      'grep',
      '--untracked',
      '-ohwE',
      Object.keys(queries).join('|'),
      '--',
      'src',
      'domain',
      ':!domain/queries',
    ],
    { encoding: 'utf8' },
  );
  const listed = appQueries.map(([name]) => name);
  expect(difference(uniq(named.trim().split('\n')), listed)).toEqual([]);
});

test.each(appQueries)('%s is allowed for %s', async (name, user, args) => {
  const mayAsk = kind =>
    isAllowed(fetchList({ db: as(kind) }, queries[name](...args)));
  expect(
    await Promise.all([user, 'stranger', 'signedOut'].map(mayAsk)),
  ).toEqual([
    true,
    ['stranger', 'signedOut'].includes(user),
    user === 'signedOut',
  ]);
});
