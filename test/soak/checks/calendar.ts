import { comparing, indexBy } from './compare';

const isLive = ({ status }) =>
  ['requested', 'confirmed', 'active'].includes(status);
const spansOf = items =>
  items.map(({ start, end }) => `${start}-${end}`).sort();

/** No car is promised twice, and its busy times are those of its trips and blocks. */
export function checkCalendars(soak) {
  const { records, journal } = soak;
  const compare = comparing(soak);
  const tripsOf = indexBy(records.all('bookings').filter(isLive), 'vehicleId');
  const blocksOf = indexBy(records.all('blocks'), 'vehicleId');
  const unfinished = spans =>
    spansOf(spans.filter(({ end }) => end > soak.now()));

  for (const car of records.all('vehicles')) {
    const trips = tripsOf(car.id);
    const blocksFor = indexBy(blocksOf(car.id), 'reason');
    trips.forEach((trip, index) => {
      for (const other of [...trips.slice(index + 1), ...blocksFor('host')]) {
        if (trip.start < other.end && other.start < trip.end) {
          const rule = other.reason
            ? 'A booking overlaps a block'
            : 'Two live bookings overlap';
          journal.violate(rule, [trip.id, other.id]);
        }
      }
    });
    const active = trips.filter(trip => trip.status === 'active');
    if (active.length > 1) {
      journal.violate(
        'A car is on two trips',
        active.map(trip => trip.id),
      );
    }
    compare('dueBack', car.id, car.dueBack, active[0]?.end);
    compare('booked times', car.id, spansOf(car.booked), spansOf(trips));
    compare(
      'trip blocks',
      car.id,
      spansOf(blocksFor('booking')),
      spansOf(trips),
    );
    compare(
      'blocked times',
      car.id,
      unfinished(car.blocked),
      unfinished(blocksFor('host')),
    );
  }
}
