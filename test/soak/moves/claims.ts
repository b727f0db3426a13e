import { photos } from '../cast';
import {
  atStage,
  cardOf,
  host,
  isIn,
  onCar,
  onClaim,
  onMark,
  onTrip,
  renter,
  withNote,
} from './rows';

const awaitsReview = trip => trip.awaitsHostReview;
const payment = ({ amount }, turn) => ({ amount, cardId: cardOf(turn) });

async function filing(bookingId, type, turn) {
  return {
    bookingId,
    type,
    ...withNote(),
    angle: type === 'damage' ? 'left' : null,
    amount: turn.soak.luck.whole(500, 30_000),
    photoUrls: await photos(turn, 1, 'claim', bookingId),
  };
}

export const claimMoves = {
  'trip.acceptCheckOut': onTrip(1.5, host, awaitsReview),
  'claim.file': onTrip(5, host, awaitsReview, (trip, turn) =>
    filing(trip.id, turn.soak.luck.pick(['damage', 'fuel']), turn),
  ),
  'claim.file again': {
    ...onClaim(
      4,
      host,
      (claim, _now, { records }) =>
        claim.stage === 'withdrawn' &&
        awaitsReview(records.get('bookings', claim.bookingId)),
    ),
    action: 'claim.file',
    input: ({ bookingId, type }, turn) => filing(bookingId, type, turn),
  },
  'claim.accept': onClaim(3, renter, atStage('awaitingRenter'), payment),
  'claim.contest': onClaim(1.5, renter, atStage('awaitingRenter'), () => ({
    ...withNote(),
    photoUrls: [],
  })),
  // One debt in eight is left until it has been given up on.
  'claim.pay': onClaim(
    4,
    renter,
    ({ stage, bookingId }) =>
      stage === (/[01]$/.test(bookingId) ? 'uncollected' : 'cardDeclined'),
    payment,
  ),
  'claim.withdraw': onClaim(
    1.5,
    host,
    claim => claim.type !== 'late' && claim.status === 'open',
  ),
  'claim.waive': onClaim(
    0.7,
    host,
    claim => claim.type === 'late' && claim.stage !== 'waived',
  ),
  'damage.mark': onCar(0.3, host, isIn('active'), () => ({
    ...withNote(),
    angle: 'front',
    photoUrl: null,
  })),
  'damage.repair': onMark(0.4, host, (mark, now) => mark.until > now),
};
