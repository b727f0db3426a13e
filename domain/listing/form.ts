import { isEqual, pick, pickBy } from 'es-toolkit';
import type { Point } from '../geo';
import { toDecimal } from '../money';
import type { ListingTerms, Vehicle, VehicleSecrets } from '../records/cars';
import type { BlockPlan } from './blockPlan';

/** Its id is an upload's until it is stored, and then the photo's own. */
export type ListingPhoto = { id: string; isStored: boolean };

const keptAsChosen = [
  'make',
  'model',
  'type',
  'seats',
  'fuel',
  'transmission',
  'description',
  'currency',
  'instantBook',
  'deliveryEnabled',
  'accessMethod',
  'weeklyUse',
  'turnaroundMinutes',
] as const;

export const amountNames = ['priceHour', 'priceDay', 'deliveryFee'] as const;

type TypedName =
  | (typeof amountNames)[number]
  | 'year'
  | 'plate'
  | 'houseRules'
  | 'minHours'
  | 'deliveryRadiusKm'
  | 'lockboxCode'
  | 'pairingCode';

/** A listing while its host works on it. */
export type ListingForm = Pick<ListingTerms, (typeof keptAsChosen)[number]> &
  Record<TypedName, string> & {
    photos: ListingPhoto[];
    place: (Point & { address: string }) | null;
    isPaired: boolean;
    /** Blocks that wait for the car to be published. */
    blocks: BlockPlan[];
  };

export type CheckedListing = {
  terms: ListingTerms;
  pairingCode: string | null;
  blocks: BlockPlan[];
};

export const USUAL_DELIVERY_KM = 10;

export const blankForm = (currency: string): ListingForm => ({
  photos: [],
  make: '',
  model: '',
  year: '',
  plate: '',
  type: 'car',
  seats: 5,
  fuel: 'petrol',
  transmission: 'auto',
  place: null,
  currency,
  priceHour: '',
  priceDay: '',
  minHours: '1',
  instantBook: true,
  deliveryEnabled: false,
  deliveryRadiusKm: String(USUAL_DELIVERY_KM),
  deliveryFee: '',
  accessMethod: 'connected',
  isPaired: false,
  pairingCode: '',
  lockboxCode: '',
  description: '',
  houseRules: '',
  weeklyUse: [],
  turnaroundMinutes: 0,
  blocks: [],
});

export function formOfCar(car: Vehicle, secrets: VehicleSecrets): ListingForm {
  // Never three decimals, because 12.345 dinars could be read as thousands.
  const typed = (amount: number) => {
    const plain = String(Number(toDecimal(amount, car.currency)));
    return /\.(\d|\d{3})$/.test(plain) ? `${plain}0` : plain;
  };
  return {
    ...pick(car, keptAsChosen),
    photos: car.photoUrls.map(id => ({ id, isStored: true })),
    year: String(car.year),
    plate: secrets.plate,
    place: pick(secrets, ['address', 'lat', 'lng']),
    priceHour: typed(car.priceHour),
    priceDay: typed(car.priceDay),
    minHours: String(car.minHours),
    deliveryRadiusKm: String(car.deliveryRadiusKm),
    deliveryFee: typed(car.deliveryFee),
    isPaired: secrets.accessDeviceId !== null,
    pairingCode: '',
    lockboxCode: secrets.lockboxCode ?? '',
    houseRules: car.houseRules.join('\n'),
    blocks: [],
  };
}

/** A start for another car: all but what identifies or opens this one. */
export const copyOfForm = (form: ListingForm): ListingForm => ({
  ...form,
  plate: '',
  isPaired: false,
  lockboxCode: '',
});

/** What a draft must keep. Amounts and their currency only ever go together. */
export function changesIn(form: ListingForm, start: ListingForm) {
  const changes = pickBy(form, (value, name) => !isEqual(value, start[name]));
  // The code stays off the phone's disk. Left blank, it is asked for again,
  // where leaving it out would publish the old one unnoticed.
  if (changes.lockboxCode) {
    changes.lockboxCode = '';
  }
  const moneyNames = [...amountNames, 'currency'] as const;
  return moneyNames.some(name => name in changes)
    ? { ...changes, ...pick(form, moneyNames) }
    : changes;
}

/** One rule a line, without the bullets that people put before them. */
export const rulesIn = (text: string) =>
  text
    .split('\n')
    .map(line => line.replace(/^\s*(•|[-–*]\s)/, '').trim())
    .filter(Boolean);
