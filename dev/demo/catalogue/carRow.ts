import type { CarBody } from '@dev/art/car';
import type { ListingTerms } from '@domain/records/cars';
import type { hosts } from './people';

const paints = {
  white: '#E9ECEF',
  silver: '#AEB4BC',
  grey: '#5F6772',
  black: '#17191E',
  red: '#C4202B',
  wine: '#6E1A2B',
  orange: '#E8641B',
  yellow: '#F2B50F',
  lime: '#7DB928',
  green: '#1E5A42',
  olive: '#55634A',
  teal: '#238796',
  sky: '#6FA8D6',
  blue: '#1F5FB4',
  navy: '#1B3260',
  sand: '#C2AE8B',
};

const basics = [
  'No smoking or vaping.',
  'Only the person who booked may drive.',
];
const refuel = 'Bring it back with the same fuel level.';

const rules = {
  everyday: [...basics, refuel],
  pets: [...basics, refuel, 'Pets are welcome on the cover provided.'],
  charge: [
    ...basics,
    'Bring it back with the same charge.',
    'Leave the charging cable in the car.',
  ],
  outdoors: [
    ...basics,
    refuel,
    'Gravel roads are fine, but no off-roading.',
    'Shake out sand and mud before you return it.',
  ],
  loads: [
    ...basics,
    refuel,
    'Strap down every load.',
    'No towing or loose rubble.',
  ],
  pristine: [
    ...basics,
    refuel,
    'No food or pets inside.',
    'Park off the street overnight.',
  ],
  sport: [
    ...basics,
    'Refill with premium fuel only.',
    'No track days or launch control.',
    'Park in a garage overnight.',
  ],
};

/** Prices are in minor units of the city's currency. */
export type CarRow = [
  car: [
    year: number,
    make: string,
    model: string,
    seats: number,
    fuel: ListingTerms['fuel'],
    transmission: ListingTerms['transmission'],
    plate: string,
  ],
  art: [body: CarBody, paint: keyof typeof paints, backdrop: number],
  place: [address: string, lat: number, lng: number],
  handover: [
    host: keyof typeof hosts,
    booking: 'instant' | 'request',
    access: ListingTerms['accessMethod'],
    rules: keyof typeof rules,
  ],
  prices: [hour: number, day: number, delivery?: { km: number; fee: number }],
  description: string,
];

export function carOf(
  [
    [year, make, model, seats, fuel, transmission, plate],
    [body, paint, backdrop],
    [address, lat, lng],
    [host, booking, accessMethod, ruleSet],
    [priceHour, priceDay, delivery],
    description,
  ]: CarRow,
  currency: string,
) {
  return {
    host,
    /** With an angle, the argument of `drawCar`. */
    art: { body, colour: paints[paint], backdrop },
    terms: {
      make,
      model,
      year,
      type: body === 'hatch' || body === 'saloon' ? ('car' as const) : body,
      seats,
      fuel,
      transmission,
      plate,
      address,
      lat,
      lng,
      description,
      houseRules: rules[ruleSet],
      currency,
      priceHour,
      priceDay,
      minHours: body === 'exotic' ? 3 : 1,
      instantBook: booking === 'instant',
      deliveryEnabled: delivery !== undefined,
      deliveryRadiusKm: delivery?.km ?? 0,
      deliveryFee: delivery?.fee ?? 0,
      accessMethod,
      lockboxCode:
        accessMethod === 'lockbox' ? String(1000 + backdrop * 7) : null,
      weeklyUse: [],
      turnaroundMinutes: 0,
    } satisfies Omit<ListingTerms, 'photoUrls'>,
  };
}
