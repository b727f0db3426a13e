import type { BlockPlan } from '../listing/blockPlan';
import type { Routine } from '../records/cars';
import type { Call } from './call';

type OnCar<More = {}> = { vehicleId: string } & More;
type OnCars<More> = { vehicleIds: string[] } & More;

/** A call on several cars changes all of them or none. */
export type ListingCalls = {
  /**
   * Publishes the draft of that id. A connected car pairs the first time. A new
   * car brings its blocks, so that nobody can book those times in between.
   */
  'listing.publish': Call<
    OnCar<{ pairingCode: string | null; blocks?: BlockPlan[] }>
  >;
  'listing.setStatus': Call<OnCars<{ status: 'active' | 'paused' }>>;
  'listing.setRoutine': Call<OnCar<Routine>>;
  'listing.delete': Call<OnCar>;
  'listing.block': Call<OnCars<{ plan: BlockPlan }>>;
  'listing.moveBlock': Call<{ blockId: string; plan: BlockPlan }>;
  'listing.removeBlock': Call<{ blockId: string }>;
};

export type ListingRefusal =
  | 'tooManyCars'
  | 'pairingNeeded'
  | 'pairingFailed'
  | 'deviceTaken'
  | 'carHidden'
  | 'carHasTrips'
  | 'blockOverTrip'
  | 'blockFixed'
  | 'blockBackwards'
  | 'blockPast'
  | 'blockTooFarAhead'
  | 'blockTimeSkipped'
  | 'tooManyBlocks';
