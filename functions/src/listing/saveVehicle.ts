import { difference } from 'es-toolkit';
import type { Vehicle } from '@domain/records/cars';
import type { Work } from '../core/run';
import { recountCar } from '../search/recountCar';

/** Every change to a car's place, type, status or photos goes through here. */
export async function saveVehicle(work: Work, vehicle: Vehicle) {
  const before = await work.get('vehicles', vehicle.id);
  recountCar(work, before, vehicle);
  for (const removed of difference(
    before?.photoUrls ?? [],
    vehicle.photoUrls,
  )) {
    work.owe('forgetPhoto', removed);
  }
  work.set('vehicles', vehicle);
}
