import type { Call } from './call';

type OnCar<More = {}> = { vehicleId: string } & More;

export type ListingCalls = {
  /** Publishes the draft of that id. A connected car pairs the first time. */
  'listing.publish': Call<OnCar<{ pairingCode: string | null }>>;
};

export type ListingRefusal =
  | 'tooManyCars'
  | 'pairingNeeded'
  | 'pairingFailed'
  | 'deviceTaken';
