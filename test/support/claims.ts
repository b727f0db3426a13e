import { sumBy } from 'es-toolkit';
import { MINUTE } from '@domain/time';
import { addClaim } from '@dev/world/claims';
import { decideClaim } from '@server/claims/decideClaim';
import { inTransaction } from './hosting';

/** A trip with one claim, and each thing that somebody can do about it. */
function withClaim(world, trip, { id: claimId, amount }) {
  const { host, renter, booking } = trip;
  const paying = { claimId, amount, cardId: renter.cardId };
  const objection = { claimId, note: 'It was there before.', photoUrls: [] };
  return {
    ...trip,
    claimId,
    paying,
    claim: () => world.db.need('claims', claimId),
    trip: () => world.db.need('bookings', booking.id),
    debts: async () => (await world.db.need('users', renter.id)).unpaidClaimIds,
    accept: (more?) => renter.call('claim.accept', { ...paying, ...more }),
    pay: (more?) => renter.call('claim.pay', { ...paying, ...more }),
    contest: (more?) => renter.call('claim.contest', { ...objection, ...more }),
    withdraw: () => host.call('claim.withdraw', { claimId }),
    waive: () => host.call('claim.waive', { claimId }),
    decide: (granted, reason = 'The photos settle it.') =>
      inTransaction(world, work =>
        decideClaim(work, claimId, { amount: granted, reason }),
      ),
  };
}

export async function claimedTrip(world, tripOptions = {}, claimOptions = {}) {
  const trip = await world.trip('completed', tripOptions);
  return withClaim(
    world,
    trip,
    await addClaim(world, trip.booking, claimOptions),
  );
}

/** The truck is 61 minutes overdue, and still out. */
export async function lateTrip(world, tripOptions = {}) {
  const trip = await world.trip('active', tripOptions);
  await world.passTo(trip.booking.end + 61 * MINUTE);
  return withClaim(
    world,
    trip,
    await world.db.need('claims', `${trip.booking.id}_late`),
  );
}

/** What claims have cost in the processor's books, and what the ledger gives the host. */
export async function claimMoney(world) {
  const [, ...holds] = (await world.observe()).holds;
  const inState = state => holds.filter(hold => hold.state === state);
  const entries = (await world.all('ledger')).filter(
    entry => entry.purpose === 'claim',
  );
  return {
    held: inState('held').length,
    charged: sumBy(inState('captured'), hold => hold.amount - hold.refunded),
    host: sumBy(entries, entry => entry.host),
  };
}

export const settledAt = amount => ({ held: 0, charged: amount, host: amount });
