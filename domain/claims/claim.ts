import { filedTypes, type Claim, type ClaimStage } from '../records/claims';
import type { Payment } from '../records/payments';
import type { Booking } from '../records/trips';

export const claimIdOf = (bookingId: string, type: Claim['type']) =>
  `${bookingId}_${type}`;

/** The reference of the hold for a claim's current try. */
export const claimReference = ({ id, tries }: Claim) => `${id}_${tries}`;

export const claimPaidBy = ({ id, purpose }: Payment) =>
  purpose === 'claim' ? id.slice(0, id.lastIndexOf('_')) : null;

export const paymentOfClaim = ({ payments }: Booking, claim: Claim) =>
  payments.find(payment => payment.id === claimReference(claim));

export const newClaim = (
  booking: Booking,
  fields: Pick<Claim, 'type' | 'amount' | 'stage' | 'createdAt'> &
    Partial<Claim>,
): Claim => ({
  id: claimIdOf(booking.id, fields.type),
  bookingId: booking.id,
  vehicleId: booking.vehicleId,
  renterId: booking.renterId,
  hostId: booking.hostId,
  partyIds: [booking.renterId, booking.hostId],
  angle: null,
  note: '',
  photoUrls: [],
  askedAmount: fields.amount,
  currency: booking.currency,
  status: 'open',
  dueAt: null,
  tries: 0,
  cardId: null,
  declinedAt: null,
  renterNote: '',
  renterPhotoUrls: [],
  supportReason: '',
  closedAt: null,
  ...fields,
});

const droppedStages: ClaimStage[] = ['withdrawn', 'waived', 'rejected'];

/** Nothing is owed, and anything that was taken goes back. */
export const isDropped = ({ stage }: Pick<Claim, 'stage'>) =>
  droppedStages.includes(stage);

/** A card declined it, and it has been neither paid nor dropped since. */
export const isUnpaid = (claim: Claim) =>
  claim.declinedAt !== null && claim.stage !== 'paid' && !isDropped(claim);

/** A withdrawn claim may be filed afresh, so that a slip can be mended. */
export const typesLeftToFile = (claims: (Claim | null)[]) =>
  filedTypes.filter(type =>
    claims.every(claim => claim?.type !== type || claim.stage === 'withdrawn'),
  );

/** A late claim does not count. */
export const isInDispute = ({ id, openClaimIds }: Booking) =>
  filedTypes.some(type => openClaimIds.includes(claimIdOf(id, type)));

/** On an active trip: its late claim was waived, so later hours cost nothing. */
export const isLatenessWaived = ({ id, lateHours, openClaimIds }: Booking) =>
  lateHours > 0 && !openClaimIds.includes(claimIdOf(id, 'late'));
