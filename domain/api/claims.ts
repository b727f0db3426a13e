import type { DamageMark } from '../records/claims';
import type { PhotoSize } from '../records/photos';
import type { Call } from './call';

export type DamageCalls = {
  /** The photo is one from a trip of this car. Later renters will see it. */
  'damage.mark': Call<
    Pick<DamageMark, 'vehicleId' | 'angle' | 'note' | 'photoUrl'>,
    { markId: string }
  >;
  'damage.repair': Call<{ markId: string }>;
  /** What was known at the trip's check-in, or is known now if that is to come. */
  'damage.ofTrip': Call<{ bookingId: string }, DamageMark[]>;
  'damage.photo': Call<
    { bookingId: string; markId: string; size: PhotoSize },
    { jpegBase64: string }
  >;
};

export type ClaimsCalls = DamageCalls;

export type ClaimsRefusal = 'tooManyMarks';
