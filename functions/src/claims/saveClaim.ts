import type { Claim } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import type { Work } from '../core/run';

export const claimId = (bookingId: string, type: Claim['type']) =>
  `${bookingId}_${type}`;

export const newClaim = (
  booking: Booking,
  fields: Pick<Claim, 'type' | 'amount' | 'stage' | 'createdAt'> &
    Partial<Claim>,
): Claim => ({
  id: claimId(booking.id, fields.type),
  bookingId: booking.id,
  vehicleId: booking.vehicleId,
  renterId: booking.renterId,
  hostId: booking.hostId,
  partyIds: [booking.renterId, booking.hostId],
  note: '',
  photoUrls: [],
  askedAmount: fields.amount,
  currency: booking.currency,
  status: 'open',
  dueAt: null,
  tries: 0,
  angle: null,
  cardId: null,
  declinedAt: null,
  renterNote: '',
  renterPhotoUrls: [],
  supportReason: '',
  closedAt: null,
  ...fields,
});

/** The reference of the hold for a claim's current try. */
export const claimReference = ({ id, tries }: Claim) => `${id}_${tries}`;

export function storeClaim(work: Work, claim: Claim) {
  work.set('claims', claim);
  if (claim.stage === 'collecting') {
    work.owe('collectClaim', claim.id);
  }
}
