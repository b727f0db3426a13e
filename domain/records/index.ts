import type { AccountRecords } from './account';
import type {
  Block,
  CarDevice,
  Listing,
  Vehicle,
  VehicleSecrets,
} from './cars';
import type { ClaimRecords } from './claims';
import type { EarningRecords } from './earnings';
import type { ErasureRecords } from './erasure';
import type { Job, RateCount, StoredAnswer } from './machinery';
import type { MessageRecords } from './messages';
import type { LedgerEntry, PaymentAttempt } from './payments';
import type { Favourites, Profile, User } from './people';
import type { Photo, PhotoFile } from './photos';
import type { SearchRecords } from './search';
import type { SupportRecords } from './support';
import type { TripEvent } from './tripEvents';
import type { Booking, CarCommand, Inspection, Pickup } from './trips';

/** Every Firestore collection, and the shape of its documents. */
export type Records = AccountRecords &
  ClaimRecords &
  EarningRecords &
  ErasureRecords &
  MessageRecords &
  SearchRecords &
  SupportRecords & {
    users: User;
    profiles: Profile;
    favourites: Favourites;
    listings: Listing;
    vehicles: Vehicle;
    vehicleSecrets: VehicleSecrets;
    carDevices: CarDevice;
    blocks: Block;
    bookings: Booking;
    pickups: Pickup;
    tripEvents: TripEvent;
    inspections: Inspection;
    carCommands: CarCommand;
    paymentAttempts: PaymentAttempt;
    ledger: LedgerEntry;
    photos: Photo;
    photoFiles: PhotoFile;
    jobs: Job;
    answers: StoredAnswer;
    rateCounts: RateCount;
  };

export type Collection = keyof Records;
