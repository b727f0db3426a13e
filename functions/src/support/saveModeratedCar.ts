import type { Vehicle } from '@domain/records/cars';
import type { Work } from '../core/run';
import { saveVehicle } from '../listing/saveVehicle';

/**
 * Keeps a car out of search while it is hidden or its host is suspended, and
 * afterwards leaves it as the host had it.
 */
export async function saveModeratedCar(work: Work, car: Vehicle) {
  const { id } = car;
  const [host, withheld] = await Promise.all([
    work.get('users', car.hostId),
    work.get('withheldCars', id),
  ]);
  const isBarred = car.hidden || !host || host.suspended;
  const isOffered = car.status === 'active' || withheld !== null;
  if (isBarred && isOffered) {
    work.set('withheldCars', { id });
  } else {
    work.delete('withheldCars', id);
  }
  const status = isOffered && !isBarred ? 'active' : 'paused';
  await saveVehicle(work, { ...car, status });
}
