import { quotePlan } from '@domain/booking/eligibility';
import { quoteExtension } from '@domain/booking/extension';
import { DAY, HOUR, nextQuarterHour, QUARTER_HOUR } from '@domain/time';
import {
  cardOf,
  everyone,
  host,
  isIn,
  onCar,
  onTrip,
  renter,
  withNote,
} from './rows';

/** Often the very times that somebody else has just asked for, or the next ones. */
function wantedTimes(car, soak) {
  const { luck, lastWanted } = soak;
  if (lastWanted?.vehicleId === car.id && lastWanted.at === soak.now()) {
    return lastWanted.span;
  }
  const soonest = soak.now() + HOUR;
  const following = luck.pick(car.booked.filter(({ end }) => end > soonest));
  const start =
    following && luck.chance(0.3)
      ? following.end
      : nextQuarterHour(soak.now() + luck.wait(0.8 * HOUR, 2 * DAY));
  const longest = luck.chance(0.1) ? 3 * DAY : 6 * HOUR;
  const span = {
    start,
    end: nextQuarterHour(start + luck.wait(HOUR, longest)),
  };
  soak.lastWanted = { vehicleId: car.id, at: soak.now(), span };
  return span;
}

function plan(car, turn) {
  const { soak } = turn;
  const span = wantedTimes(car, soak);
  const isDelivered = soak.luck.chance(
    span.start > soak.now() + DAY ? 0.4 : 0.01,
  );
  const delivery = isDelivered
    ? { lat: car.lat + 0.01, lng: car.lng, address: '1 Some Street' }
    : null;
  const { total } = quotePlan(car, { ...span, delivery });
  return {
    ...span,
    delivery,
    total: soak.luck.chance(0.02) ? total - 1 : total,
    currency: car.currency,
    cardId: cardOf(turn),
    consent: true,
  };
}

function extension(trip, turn) {
  const now = turn.soak.now();
  const more = turn.soak.luck.wait(QUARTER_HOUR, 6 * HOUR);
  const end = nextQuarterHour(Math.max(trip.end, now) + more);
  const { total } = quoteExtension(trip, end, now);
  return { end, total, cardId: cardOf(turn) };
}

const anyoneElse = (car, soak) =>
  everyone(soak).filter(id => id !== car.hostId);

export const tripMoves = {
  'trip.book': onCar(26, anyoneElse, isIn('active'), plan),
  'trip.accept': onTrip(5, host, isIn('requested')),
  'trip.decline': onTrip(1, host, isIn('requested'), withNote),
  'trip.cancel': onTrip(
    3,
    renter,
    isIn('requested', 'confirmed'),
    (trip, { soak }) => ({
      refund: soak.luck.pick([0, 0, trip.total]),
    }),
  ),
  'trip.cancelAsHost': onTrip(0.7, host, isIn('confirmed'), withNote),
  'trip.extend': onTrip(6, renter, isIn('confirmed', 'active'), extension),
};
