import { MINUTE } from '@domain/time';
import { indexBy, localDay } from './compare';

/** The trips whose car this user may open at this moment. */
export function tripsOpenTo({ records, now }, userId) {
  const licence = records.get('users', userId)?.licence;
  if (licence?.status !== 'verified') {
    return [];
  }
  const isInWindow = ({ status, start, end }) =>
    status === 'active' ||
    (status === 'confirmed' && now() >= start - 30 * MINUTE && now() < end);
  return records
    .all('bookings')
    .filter(
      trip =>
        trip.renterId === userId &&
        isInWindow(trip) &&
        licence.expiry >= localDay(trip.end - 1, trip.timezone),
    )
    .map(trip => ({
      ...trip,
      deviceId: records.get('vehicleSecrets', trip.vehicleId)?.accessDeviceId,
    }));
}

/**
 * Runs as the stand-in receives an unlock. A trip can end while a rightful one
 * is on its way; `checkCarsLocked` then requires that the car was locked again.
 */
export function checkUnlock(
  soak,
  { entry, openTrips },
  { deviceId, commandId },
) {
  const isForThisCar = trip => trip.deviceId === deviceId;
  if (tripsOpenTo(soak, entry.actor).some(isForThisCar)) {
    return;
  }
  if (openTrips.some(isForThisCar)) {
    soak.journal.count('states', 'unlock overtaken on its way');
    return;
  }
  soak.journal.violate(
    'An unlock by somebody with no right to it',
    [entry.input?.bookingId ?? commandId],
    `${entry.actor} opened ${deviceId}`,
  );
}

export function checkCodeRead({ journal }, { entry, openTrips }, bookingId) {
  if (
    !openTrips.some(({ id, status }) => id === bookingId && status === 'active')
  ) {
    journal.violate(
      'A lockbox code was given away',
      [bookingId],
      `to ${entry.actor}`,
    );
  }
}

/** No trip leaves its car open, unless the host was told or support ended it. */
export function checkCarsLocked({ records, standIns, journal }) {
  const obeyed = standIns.state.commands
    .filter(({ behaviour }) => ['confirm', 'late'].includes(behaviour))
    .map(({ commandId, kind }) => ({
      ...records.get('carCommands', commandId.replace(/_lock$/, '')),
      kind,
    }));
  const commandsOf = indexBy(obeyed, 'bookingId');
  const warnings = indexBy(records.all('notices'), 'kind')('carLeftUnlocked');
  for (const { id, hostId, completedAt, checkOut } of records.all('bookings')) {
    const isKnown =
      (completedAt && !checkOut) ||
      !records.get('users', hostId) ||
      warnings.some(({ path }) => path.includes(id));
    if (commandsOf(id).at(-1)?.kind === 'unlock' && !isKnown) {
      journal.violate('A car was left open and nobody was told', [id]);
    }
  }
}
