import { sortBy } from 'es-toolkit';
import type { Vehicle } from '@domain/records/cars';
import { nth } from '../art/chance';
import { truckArt, type CarArt } from '../world/cars';
import type { World } from '../world/world';
import { demoCars } from './catalogue/cities';

/** How the cars that are not in the catalogue look, in the order of their listing. */
const newCars: CarArt[] = [
  truckArt,
  { body: 'hatch', colour: '#F2B50F', backdrop: 802 },
  { body: 'suv', colour: '#6E1A2B', backdrop: 813 },
  { body: 'saloon', colour: '#238796', backdrop: 824 },
  { body: 'van', colour: '#E9ECEF', backdrop: 835 },
  { body: 'exotic', colour: '#7DB928', backdrop: 846 },
  { body: 'luxury', colour: '#1E5A42', backdrop: 857 },
];

const inCatalogue = ({ model, year, hostId }: Vehicle) =>
  demoCars.find(
    ({ terms, host }) =>
      host === hostId && terms.model === model && terms.year === year,
  );

/** The car of the trip or listing with that id, or else the next to be listed. */
export async function cameraSubject(world: World, id: string | null) {
  const booking = id ? await world.db.get('bookings', id) : null;
  const cars = sortBy(await world.all('vehicles'), ['createdAt']);
  const car = cars.find(each => each.id === (booking?.vehicleId ?? id));
  const others = cars.filter(each => !inCatalogue(each));
  return car
    ? inCatalogue(car)?.art ?? nth(newCars, others.indexOf(car))
    : nth(newCars, others.length);
}
