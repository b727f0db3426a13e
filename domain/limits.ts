import { HOUR, MINUTE } from './time';

/** Caps on what one user may send or keep, all set above real use. */
export const limits = {
  name: 60,
  line: 200,
  note: 1000,
  message: 2000,
  /** Minor units. Keeps every sum far inside exact integers. */
  price: 10_000_000_000,
  odometerKm: 2_000_000,
  photoBytes: 12_000_000,
  photoPixels: 50_000_000,
  listingPhotos: 20,
  inspectionPhotos: 12,
  claimPhotos: 8,
  damageMarks: 30,
  houseRules: 12,
  carsPerHost: 50,
  blocksPerCar: 200,
  openRequests: 3,
  /** On each side, in the step that deletes an account. Later ones follow. */
  tripsEndedAtOnce: 100,
  cards: 10,
  favourites: 200,
  blockedUsers: 200,
};

/** How many times one person may do a thing in each period. */
export const rates = {
  signInCode: { most: 6, per: HOUR },
  upload: { most: 300, per: HOUR },
  message: { most: 60, per: 5 * MINUTE },
  payment: { most: 30, per: HOUR },
  payoutAccount: { most: 60, per: HOUR },
  carCommand: { most: 40, per: 10 * MINUTE },
  claim: { most: 100, per: HOUR },
  pairing: { most: 100, per: HOUR },
  report: { most: 20, per: HOUR },
};

export type RateName = keyof typeof rates;
