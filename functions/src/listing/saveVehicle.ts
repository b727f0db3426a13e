import type { Vehicle } from '@domain/records/cars';
import type { Work } from '../core/run';

/** Every change to a car's place, type or status goes through here. */
export async function saveVehicle(work: Work, vehicle: Vehicle) {
  work.set('vehicles', vehicle);
}
