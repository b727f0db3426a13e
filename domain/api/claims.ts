import type { Claim, DamageMark, FiledType } from '../records/claims';
import type { PhotoSize } from '../records/photos';
import type { Call } from './call';

type OnClaim<More = {}> = { claimId: string } & More;

type ClaimCalls = {
  'trip.acceptCheckOut': Call<{ bookingId: string }>;
  'claim.file': Call<
    Pick<Claim, 'bookingId' | 'angle' | 'note' | 'amount' | 'photoUrls'> & {
      type: FiledType;
    },
    { claimId: string }
  >;
  /** `amount` is what the renter was shown. Any other is refused, not charged. */
  'claim.accept': Call<OnClaim<{ amount: number; cardId: string }>>;
  'claim.contest': Call<OnClaim<{ note: string; photoUrls: string[] }>>;
  /** Tries a card for a claim that one has declined. The claim shows the outcome. */
  'claim.pay': Call<OnClaim<{ amount: number; cardId: string }>>;
  'claim.withdraw': Call<OnClaim>;
  'claim.waive': Call<OnClaim>;
};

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

export type ClaimsCalls = ClaimCalls & DamageCalls;

export type ClaimsRefusal =
  | 'claimChanged'
  | 'claimExists'
  | 'moreThanClaimed'
  | 'lateClaimIsWhole'
  | 'tooManyMarks';
