import { blocksOfCar } from '@domain/queries/listing';
import type { Vehicle } from '@domain/records/cars';
import type { Work } from '../core/run';
import { freeDevice } from './devices';
import { saveVehicle } from './saveVehicle';

/**
 * Takes a car with no open trips off Kerbkey for good. Its public document and
 * its cover photo stay, because past trips and favourites point at them.
 */
export async function retireCar(work: Work, vehicle: Vehicle) {
  const { id, hostId } = vehicle;
  const [secrets, blocks] = await Promise.all([
    work.get('vehicleSecrets', id),
    work.list(blocksOfCar(hostId, id)),
  ]);
  freeDevice(work, secrets);
  work.delete('vehicleSecrets', id);
  work.delete('listings', id);
  blocks.forEach(block => work.delete('blocks', block.id));
  await saveVehicle(work, {
    ...vehicle,
    status: 'deleted',
    photoUrls: vehicle.photoUrls.slice(0, 1),
    description: '',
    houseRules: [],
    weeklyUse: [],
    booked: [],
    blocked: [],
  });
}
