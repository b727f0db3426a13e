import type { Vehicle } from '@domain/records/cars';
import type { Work } from '../core/run';
import { recountCar } from '../search/recountCar';

/** Every change to a car's place, type or status goes through here. */
export async function saveVehicle(work: Work, vehicle: Vehicle) {
  recountCar(work, await work.get('vehicles', vehicle.id), vehicle);
  work.set('vehicles', vehicle);
}
