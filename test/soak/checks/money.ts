import { keyBy, sum, sumBy } from 'es-toolkit';
import { comparing, indexBy } from './compare';

function checkLedger(soak, holds, ordersUnder) {
  const compare = comparing(soak);
  for (const entry of soak.records.all('ledger')) {
    const { id, bookingId, paid, refunded, host, platform, currency } = entry;
    const [order] = ordersUnder(id);
    const hold = holds[order?.paymentId];
    compare(
      'ledger balance',
      bookingId,
      paid,
      sum([refunded, host, platform].map(Math.trunc)),
    );
    compare(
      'ledger entry, by the processor’s books',
      bookingId,
      { paid, refunded, currency },
      {
        paid: order?.kind === 'capture' ? hold.amount : 0,
        refunded: order?.kind === 'refund' ? order.amount : 0,
        currency: hold?.currency,
      },
    );
  }
}

function checkCharges({ records, journal }, holds, ordersOfKind) {
  const payments = records
    .all('bookings')
    .flatMap(trip => trip.payments.map(each => ({ ...each, tripId: trip.id })));
  const usesOf = indexBy(payments, 'paymentId');
  for (const { id, reference } of ordersOfKind('hold')) {
    const [payment, second] = usesOf(id);
    const { state, amount, refunded } = holds[id];
    if (second || (!payment && state === 'captured')) {
      journal.violate('A charge is not for exactly one thing', [reference]);
    }
    if (payment && refunded > amount - payment.keep) {
      const detail = `${refunded} of ${amount - payment.keep}`;
      journal.violate(
        'More was refunded than was due',
        [payment.tripId],
        detail,
      );
    }
  }
}

function checkPayouts(soak, ordersOfKind) {
  const compare = comparing(soak);
  const sent = ordersOfKind('payout').map(order => ({
    ...order,
    payoutId: order.reference.split('_')[1],
  }));
  const sentFor = indexBy(sent, 'payoutId');
  for (const { payoutId, accountId, currency } of sent) {
    const payout = soak.records.get('payouts', payoutId);
    compare(
      'sum sent for a payout',
      payoutId,
      [sumBy(sentFor(payoutId), order => order.amount), currency, accountId],
      [payout?.amount, payout?.currency, `account_${payout?.hostId}`],
    );
  }
}

/** What holds of money at every moment, even with orders under way. */
export function checkMoney(soak) {
  const { orders, holds: allHolds } = soak.standIns.state;
  const holds = keyBy(allHolds, hold => hold.id);
  const ordersUnder = indexBy(orders, 'reference');
  const ordersOfKind = indexBy(orders, 'kind');
  for (const kind of ['hold', 'capture', 'release', 'refund', 'payout']) {
    for (const { reference } of ordersOfKind(kind)) {
      if (ordersUnder(reference).length > 1) {
        soak.journal.violate(`A ${kind} happened twice`, [reference]);
      }
    }
  }
  checkLedger(soak, holds, ordersUnder);
  checkCharges(soak, holds, ordersOfKind);
  checkPayouts(soak, ordersOfKind);
}
