import { clamp, keyBy, sum, sumBy } from 'es-toolkit';
import { DAY, HOUR } from '@domain/time';
import { comparing, indexBy, totals } from './compare';

/** The part of its price that a trip costs, given how it ended. */
function partOwed({ stopped, start }) {
  if (!stopped || stopped.reason === 'noShow') {
    return 1;
  }
  return stopped.reason === 'byRenter' && stopped.at >= start - DAY ? 0.5 : 0;
}

function claimOwed(claim, { completedAt, end, lateHoursCarried, priceHour }) {
  const hours =
    lateHoursCarried + Math.max(0, Math.ceil((completedAt - end) / HOUR));
  return claim.type === 'late'
    ? Math.round(hours * priceHour * 1.5)
    : claim.amount;
}

/** Each renter has paid, and each host earned, what the trip's story says. */
function checkTrips(soak) {
  const { records, standIns } = soak;
  const compare = comparing(soak);
  const holds = keyBy(standIns.state.holds, hold => hold.id);
  const entriesOf = indexBy(records.all('ledger'), 'bookingId');
  const claimsOf = indexBy(
    indexBy(records.all('claims'), 'stage')('paid'),
    'bookingId',
  );
  const goodwill = totals(
    indexBy(
      records.all('deskLog'),
      'action',
    )('refund').map(({ subject, money }) => [subject.id, money.amount]),
  );

  for (const trip of records.all('bookings')) {
    const charges = trip.payments
      .map(({ paymentId, purpose }) => ({ ...holds[paymentId], purpose }))
      .filter(hold => hold.state === 'captured');
    const gross = sumBy(charges, hold => hold.amount);
    const net = gross - sumBy(charges, hold => hold.refunded);
    const entries = entriesOf(trip.id);
    compare(
      'ledger total',
      trip.id,
      sumBy(entries, entry => entry.paid - entry.refunded),
      net,
    );

    const unpaid = trip.payments.filter(
      each => each.state === 'failed' && each.purpose !== 'claim',
    );
    const price = trip.total - sumBy(unpaid, each => each.amount);
    const claimed = sumBy(claimsOf(trip.id), claim => claimOwed(claim, trip));
    const given = goodwill[trip.id] ?? 0;
    const owed = Math.floor(price * partOwed(trip)) + claimed - given;
    // Support's refund may have come out of a claim that was later dropped.
    const dropped =
      sumBy(indexBy(charges, 'purpose')('claim'), hold => hold.amount) -
      claimed;
    const most = owed + clamp(dropped, 0, given) + unpaid.length;
    compare(
      'sum paid by the renter',
      trip.id,
      net,
      clamp(net, owed - unpaid.length, most),
    );

    const earned = sumBy(entries, entry => entry.host);
    const share =
      (trip.subtotal + trip.deliveryFee) * 0.85 * partOwed(trip) + claimed;
    const rounding = trip.payments.length;
    const range =
      given || unpaid.length ? [0, net] : [share - rounding, share + rounding];
    compare('sum earned by the host', trip.id, earned, clamp(earned, ...range));
  }
}

/** Each host has all that they earned, and more only by refunds since a payout. */
function checkHosts(soak) {
  const { records, standIns, journal } = soak;
  const entriesOf = indexBy(records.all('ledger'), 'hostId');
  const payoutsOf = indexBy(records.all('payouts'), 'hostId');
  const ordersTo = indexBy(standIns.state.orders, 'accountId');
  const byCurrency = (items, field) =>
    totals(items.map(item => [item.currency, item[field]]));

  for (const { id } of records.all('profiles')) {
    const sent = byCurrency(ordersTo(`account_${id}`), 'amount');
    comparing(soak)(
      'payouts, by the processor’s books',
      id,
      byCurrency(payoutsOf(id), 'amount'),
      sent,
    );
    const paidFor = indexBy(
      payoutsOf(id).flatMap(({ trips, createdAt }) =>
        trips.map(trip => ({ ...trip, createdAt })),
      ),
      'bookingId',
    );
    const cameAfterPayout = ({ host, bookingId, at }) =>
      host < 0 &&
      paidFor(bookingId).some(
        ({ createdAt, lines }) =>
          createdAt <= at && sum(Object.values(lines)) > 0,
      );
    const takenBack = byCurrency(entriesOf(id).filter(cameAfterPayout), 'host');
    const earned = byCurrency(entriesOf(id), 'host');
    for (const currency of Object.keys({ ...earned, ...sent })) {
      const left = (earned[currency] ?? 0) - (sent[currency] ?? 0);
      if (left > 0 || left < (takenBack[currency] ?? 0)) {
        journal.violate(
          'A host was not paid what they earned',
          [id],
          `${left} ${currency} is left`,
        );
      }
    }
  }
}

const isInDebt = (userId, records) =>
  records
    .all('claims')
    .some(
      ({ renterId, stage }) => renterId === userId && stage === 'uncollected',
    );

/** Every job ends, except that erasing a debtor waits for the debt. */
export const mustEnd = ({ kind, subjectId }, records) =>
  kind !== 'eraseAccount' || !isInDebt(subjectId, records);

const unfinished = {
  bookings: trip =>
    !['completed', 'cancelled', 'declined'].includes(trip.status) ||
    trip.awaitsHostReview ||
    trip.payments.some(payment => payment.step),
  claims: claim => claim.status === 'open' || claim.stage === 'collecting',
  jobs: mustEnd,
  leavers: ({ id }, records) => !isInDebt(id, records),
  vehicles: (car, records) =>
    car.status !== 'deleted' && !records.get('users', car.hostId),
  paymentAttempts: attempt => attempt.state === 'open',
  payouts: payout => payout.status !== 'paid',
  reviews: review => review.visibility === 'sealed',
};

/** What holds once faults have stopped and every deadline has passed. */
export function checkSettled(soak) {
  const { records, standIns, journal } = soak;
  for (const [collection, isUnfinished] of Object.entries(unfinished)) {
    for (const { id, status, lastError } of records
      .all(collection)
      .filter(record => isUnfinished(record, records))) {
      journal.violate(
        `Left hanging in ${collection}`,
        [id],
        status ?? lastError ?? '',
      );
    }
  }
  const orders = keyBy(standIns.state.orders, order => order.id);
  for (const { id } of indexBy(standIns.state.holds, 'state')('held')) {
    journal.violate('A hold was left on a card', [orders[id].reference]);
  }
  checkTrips(soak);
  checkHosts(soak);
}
