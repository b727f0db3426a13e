import { isEqual } from 'es-toolkit';
import type { Booking } from '@domain/records/trips';
import type { Work } from '../core/run';

function claimOnCar(booking: Booking | null) {
  return booking &&
    ['requested', 'confirmed', 'active'].includes(booking.status)
    ? {
        span: { start: booking.start, end: booking.end },
        isOut: booking.status === 'active',
      }
    : null;
}

/** Keeps a booking's block, and its copy on the vehicle, in step with it. */
export async function keepCalendar(
  work: Work,
  before: Booking | null,
  after: Booking,
) {
  const [had, has] = [claimOnCar(before), claimOnCar(after)];
  if (isEqual(had, has)) {
    return;
  }
  const { id, vehicleId, hostId, start, end } = after;
  const car = await work.need('vehicles', vehicleId);
  // Times that are over stay until their booking closes, or a late trip could
  // extend across them.
  const others = car.booked.filter(span => span.start !== had?.span.start);
  work.update('vehicles', vehicleId, {
    booked: has ? [...others, has.span] : others,
  });
  if (had?.isOut || has?.isOut) {
    work.update('vehicles', vehicleId, { dueBack: has?.isOut ? end : null });
  }
  if (after.completedAt) {
    work.update('vehicles', vehicleId, { returnedAt: after.completedAt });
  }

  const block = { id, vehicleId, hostId, start, end };
  if (has) {
    work.set('blocks', { ...block, reason: 'booking' });
  } else if (after.stopped?.reason === 'byHost') {
    // A host who cancels cannot let the same times to somebody else.
    work.set('blocks', { ...block, reason: 'host' });
    work.update('vehicles', vehicleId, {
      blocked: [...car.blocked, { start, end }],
    });
  } else {
    work.delete('blocks', id);
  }
}
