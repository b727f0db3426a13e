import { serverTimestamp } from 'firebase/firestore';
import { reviewRoles } from '@domain/reviews';
import { DAY } from '@domain/time';
import { tokenise } from '@dev/standIns/cardTokens';
import { sendMessage } from '@/services/messages.service';
import { write } from '../calls';
import { castSizes, join, photos } from '../cast';
import {
  always,
  cardOf,
  everyone,
  isIn,
  onAccount,
  onReview,
  onThread,
  onTrip,
  parties,
  self,
} from './rows';

/** These act on whoever calls, so nobody is the wrong caller. */
const own = (weight, fits, input?) => ({
  ...onAccount(weight, self, fits, input),
  strangerOdds: 0,
});

const dayAt = time => new Date(time).toISOString().slice(0, 10);

async function licence(user, turn) {
  const { luck, now } = turn.soak;
  const [photoUrl] = await photos(turn, 1, 'licence');
  const expiry = dayAt(now() + luck.pick([2, 900, 900]) * DAY);
  return { number: user.id, country: 'US', expiry, photoUrl };
}

const needsLicence = (user, now) =>
  user.licence?.status === 'rejected' || user.licence?.expiry <= dayAt(now);
const isRecent = (trip, now) => now < trip.end + DAY;

const roleOf = id => id.split('-')[0];
const hasVacancy = ({ id }, _now, soak) =>
  everyone(soak).filter(other => roleOf(other) === roleOf(id)).length <
  castSizes[roleOf(id)];

const tripsAhead = (user, { soak }) => ({
  shown: soak.records
    .all('bookings')
    .filter(isIn('requested', 'confirmed'))
    .filter(trip => parties(trip).includes(user.id))
    .map(({ id }) => ({ id, refund: 0 })),
});

export const peopleMoves = {
  'account.delete': own(1, user => !user.isSupport, tripsAhead),
  'join in a leaver’s place': {
    ...own(3, hasVacancy),
    play: ({ id }, { soak }) => join(soak, roleOf(id)).then(() => 'accepted'),
  },
  'account.submitLicence': own(0.8, always, licence),
  'account.submitLicence anew': {
    ...own(3, needsLicence, licence),
    action: 'account.submitLicence',
  },
  'card.add': own(
    1,
    user => user.cards.length < 2,
    (_user, { soak }) => ({
      token: tokenise({
        number: '4242424242424242',
        expiryMonth: soak.luck.whole(1, 12),
        expiryYear: 2099,
      }),
    }),
  ),
  'card.makeDefault': own(0.2, always, (_user, turn) => ({
    cardId: cardOf(turn),
  })),
  'card.remove': own(
    0.6,
    user => user.cards.length > 1,
    (_user, turn) => ({ cardId: cardOf(turn) }),
  ),
  'payout.connect': own(
    1,
    user => user.isHost && user.payoutStatus !== 'active',
  ),
  'block somebody': {
    ...onAccount(0.2, self, always),
    play: ({ id }, turn) =>
      write(turn, 'users', {
        id,
        blockedIds: [turn.soak.luck.pick(everyone(turn.soak))],
      }),
  },
  'write a message': {
    ...onTrip(4, parties, isRecent),
    play: (trip, turn) =>
      write(
        turn,
        'messages',
        {
          id: turn.soak.newId('message'),
          bookingId: trip.id,
          senderId: turn.actor,
          text: 'On my way.',
        },
        async (app, message) =>
          sendMessage(
            app,
            message,
            await turn.soak.db.get('messageCounts', turn.actor),
          ),
      ),
  },
  'thread.read': onThread(
    2,
    parties,
    thread => thread.unreadBy.length > 0,
    ({ last }, { soak }) => ({
      upTo: (last?.sentAt ?? 1) - soak.luck.pick([0, 0, 1]),
    }),
  ),
  'write a review': {
    ...onTrip(
      5,
      parties,
      (trip, now) => trip.completedAt && isRecent(trip, now),
    ),
    play: (trip, turn) =>
      write(turn, 'reviews', {
        ...reviewRoles(trip, turn.actor === trip.hostId ? 'host' : 'renter'),
        authorId: turn.actor,
        stars: turn.soak.luck.whole(1, 5),
        comment: '',
        visibility: 'sealed',
        createdAt: serverTimestamp(),
      }),
  },
  'support.ask': onTrip(0.4, parties, isRecent, () => ({ text: 'What now?' })),
  'support.report': {
    ...onReview(
      0.3,
      (review, soak) => everyone(soak).filter(id => id !== review.authorId),
      review => review.visibility === 'public',
    ),
    input: ({ id }) => ({ kind: 'review', id, reason: 'abusive', text: '' }),
  },
};
