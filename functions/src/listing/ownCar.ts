import { refuseIf } from '../core/action';
import type { Work } from '../core/run';

/** A car that this user hosts and has not deleted. */
export async function ownCar(work: Work, hostId: string, vehicleId: string) {
  const car = await work.need('vehicles', vehicleId);
  refuseIf(car.hostId !== hostId && 'notAllowed');
  refuseIf(car.status === 'deleted' && 'notFound');
  return car;
}

export const ownCars = (work: Work, hostId: string, vehicleIds: string[]) =>
  Promise.all(vehicleIds.map(id => ownCar(work, hostId, id)));
