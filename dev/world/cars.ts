import { randomUUID } from 'node:crypto';
import type { ListingTerms } from '@domain/records/cars';
import type { Angle } from '@domain/records/trips';
import { drawCar } from '../art/car';
import type { Person } from './people';
import { addPicture } from './pictures';
import type { Stage } from './stage';

export type CarArt = Omit<Parameters<typeof drawCar>[0], 'angle'>;

export const truckArt: CarArt = {
  body: 'truck',
  colour: '#1F4E8C',
  backdrop: 1,
};

/** $10 an hour and $60 a day, in the middle of San Francisco. */
export const truck: Omit<ListingTerms, 'photoUrls'> = {
  make: 'Ford',
  model: 'F-150',
  year: 2023,
  type: 'truck',
  plate: '8KRB150',
  seats: 5,
  fuel: 'petrol',
  transmission: 'auto',
  description: 'A clean, easy truck for moving day or a weekend away.',
  houseRules: ['No smoking', 'Return it with the same fuel'],
  address: '250 Valencia Street, San Francisco',
  lat: 37.76912,
  lng: -122.42238,
  currency: 'USD',
  priceHour: 1000,
  priceDay: 6000,
  minHours: 1,
  instantBook: true,
  deliveryEnabled: false,
  deliveryRadiusKm: 10,
  deliveryFee: 2000,
  accessMethod: 'connected',
  lockboxCode: '4821',
  weeklyUse: [],
  turnaroundMinutes: 0,
};

export type CarOptions = Partial<ListingTerms> & {
  art?: CarArt;
  shots?: Angle[];
};

let lastPairingCode = 900_000;

/** Publishes the truck, with any changes, the way a host's app does. */
export async function addCar(
  stage: Stage,
  host: Person,
  options: CarOptions = {},
) {
  const { art = truckArt, shots = ['left'], ...changes } = options;
  const id = randomUUID();
  const photoUrls = await Promise.all(
    shots.map(angle =>
      addPicture(stage, drawCar({ ...art, angle }), {
        ownerId: host.id,
        purpose: 'listing',
      }),
    ),
  );
  const listing = { ...truck, photoUrls, ...changes, id, hostId: host.id };
  await stage.server.db.transact(async tx => tx.set('listings', listing));
  await host.call('listing.publish', {
    vehicleId: id,
    pairingCode:
      listing.accessMethod === 'connected' ? String(++lastPairingCode) : null,
  });
  return stage.server.db.need('vehicles', id);
}
