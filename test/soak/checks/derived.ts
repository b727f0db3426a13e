import { pick, sortBy, sum } from 'es-toolkit';
import { HOUR } from '@domain/time';
import { comparing, indexBy, localMonth, totals } from './compare';

const idsOf = items => items.map(item => item.id).sort();
const completed = records =>
  records.all('bookings').filter(trip => trip.completedAt);

function checkRatings({ records }, compare) {
  const shown = indexBy(records.all('reviews'), 'visibility')('public');
  const rated = { vehicles: 'targetId', profiles: 'subjectId' };
  for (const [collection, field] of Object.entries(rated)) {
    const reviewsOf = indexBy(shown, field);
    for (const { id, ratingCount, ratingSum, ratingAvg } of records.all(
      collection,
    )) {
      const stars = reviewsOf(id).map(review => review.stars);
      compare(
        'rating',
        id,
        [ratingCount, ratingSum, ratingAvg],
        [stars.length, sum(stars), sum(stars) / (stars.length || 1)],
      );
    }
  }
}

function checkCounts({ records }, compare) {
  const calledOff = records
    .all('bookings')
    .filter(trip => trip.stopped?.reason === 'byHost');
  const counts = [
    ['vehicles', 'tripCount', indexBy(completed(records), 'vehicleId')],
    ['profiles', 'tripsRented', indexBy(completed(records), 'renterId')],
    ['profiles', 'tripsHosted', indexBy(completed(records), 'hostId')],
    ['profiles', 'hostCancellations', indexBy(calledOff, 'hostId')],
  ];
  for (const [collection, field, tripsOf] of counts) {
    for (const record of records.all(collection)) {
      compare(field, record.id, record[field], tripsOf(record.id).length);
    }
  }
}

/** A region and a cell are a geohash without its last 35 and 23 bits. */
function searchCellsOf({ geohash, type }) {
  const bits = [...geohash]
    .map(digit => '0123456789bcdefghjkmnpqrstuvwxyz'.indexOf(digit))
    .map(value => value.toString(2).padStart(5, '0'))
    .join('');
  const [region, cell] = [35, 23].map(cut => parseInt(bits.slice(0, -cut), 2));
  return ['all', type].map(kind => [`${region}_${kind} ${cell}`, 1]);
}

function checkSearchCounts({ records }, compare) {
  const stored = records
    .all('carCounts')
    .flatMap(({ id, cells }) =>
      Object.entries(cells).map(([cell, cars]) => [`${id} ${cell}`, cars]),
    );
  const offered = indexBy(records.all('vehicles'), 'status')('active');
  compare(
    'search counts',
    'carCounts',
    totals(stored),
    totals(offered.flatMap(searchCellsOf)),
  );
  for (const { id, hostId, hidden } of offered) {
    const suspended = records.get('users', hostId)?.suspended ?? false;
    compare(
      'standing of a car on offer',
      id,
      { hidden, suspended },
      { hidden: false, suspended: false },
    );
  }
}

function checkOpenMatters({ records }, compare) {
  const openIn = from =>
    indexBy(indexBy(records.all(from), 'status')('open'), 'bookingId');
  const [claimsOf, casesOf] = ['claims', 'cases'].map(openIn);
  for (const { id, status, openClaimIds, holdingCaseIds } of records.all(
    'bookings',
  )) {
    const holding = casesOf(id).filter(
      ({ kind }) => !['question', 'report'].includes(kind),
    );
    compare('open claims', id, [...openClaimIds].sort(), idsOf(claimsOf(id)));
    compare('holding cases', id, [...holdingCaseIds].sort(), idsOf(holding));
    compare(
      'dispute',
      id,
      status === 'disputed',
      claimsOf(id).some(claim => claim.type !== 'late'),
    );
  }
}

function checkUsers({ records }, compare) {
  const isDebt = ({ declinedAt, stage }) =>
    declinedAt && ['collecting', 'cardDeclined', 'uncollected'].includes(stage);
  const isAhead = ({ status }) => ['requested', 'confirmed'].includes(status);
  const debtsOf = indexBy(records.all('claims').filter(isDebt), 'renterId');
  const tripsOf = indexBy(records.all('bookings').filter(isAhead), 'renterId');
  for (const { id, unpaidClaimIds, licence } of records.all('users')) {
    compare('debts', id, [...unpaidClaimIds].sort(), idsOf(debtsOf(id)));
    if (licence?.status === 'pending') {
      const starts = tripsOf(id).map(trip => trip.start);
      compare(
        'licence need',
        id,
        licence.neededAt,
        Math.min(Number.MAX_SAFE_INTEGER, ...starts),
      );
    }
  }
}

function checkEmissions({ records }, compare) {
  const byMonth = months =>
    totals(
      months.flatMap(({ id, grams, trips }) => [
        [`${id} grams`, grams],
        [`${id} trips`, trips],
      ]),
    );
  const driven = completed(records).map(({ completedAt, start, end }) => ({
    id: localMonth(completedAt, 'UTC'),
    grams: Math.round(((end - start) / HOUR) * 200),
    trips: 1,
  }));
  compare(
    'CO₂',
    'offsetMonths',
    byMonth(records.all('offsetMonths')),
    byMonth(driven),
  );
}

/** These are written with what they derive from, so they hold at every moment. */
export const checkDerived = soak =>
  [
    checkRatings,
    checkCounts,
    checkSearchCounts,
    checkOpenMatters,
    checkUsers,
    checkEmissions,
  ].forEach(check => check(soak, comparing(soak)));

/** Holds once every trigger has been delivered. */
export function checkThreads(soak) {
  const messagesOf = indexBy(
    sortBy(soak.records.all('messages'), ['sentAt', 'id']),
    'bookingId',
  );
  const compare = comparing(soak);
  for (const thread of soak.records.all('threads')) {
    const messages = messagesOf(thread.id);
    compare('last message', thread.id, thread.last?.id, messages.at(-1)?.id);
    for (const side of ['renter', 'host']) {
      const readerId = thread[`${side}Id`];
      const unread = messages
        .filter(
          ({ senderId, sentAt }) =>
            senderId !== readerId && sentAt > thread[side].readUpTo,
        )
        .map(message => pick(message, ['id', 'sentAt']));
      compare(
        `unread messages of the ${side}`,
        thread.id,
        [thread[side].unread, thread.unreadBy.includes(readerId)],
        [unread.slice(-10), unread.length > 0],
      );
    }
  }
}
