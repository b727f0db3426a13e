import type { Point } from '../geo';
import type { Span } from '../time';
import type { Rating } from './people';

export const vehicleTypes = [
  'car',
  'suv',
  'truck',
  'van',
  'luxury',
  'exotic',
] as const;
export const fuels = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export const transmissions = ['auto', 'manual'] as const;
export const accessMethods = ['connected', 'lockbox'] as const;

export type VehicleType = (typeof vehicleTypes)[number];

/** Hours that the host keeps each week, in minutes after the car's midnight. */
export type WeeklyUse = {
  /** 0 is Sunday. */
  weekdays: number[];
  from: number;
  /** At or before `from` means on the next day. */
  to: number;
};

/** The part of a car's schedule that repeats. */
export type Routine = { weeklyUse: WeeklyUse[]; turnaroundMinutes: number };

/** What a host says of a car that anyone may read. */
type PublicTerms = Routine & {
  make: string;
  model: string;
  year: number;
  type: VehicleType;
  seats: number;
  fuel: (typeof fuels)[number];
  transmission: (typeof transmissions)[number];
  description: string;
  houseRules: string[];
  photoUrls: string[];
  currency: string;
  priceHour: number;
  priceDay: number;
  minHours: number;
  instantBook: boolean;
  deliveryEnabled: boolean;
  deliveryRadiusKm: number;
  deliveryFee: number;
  accessMethod: (typeof accessMethods)[number];
};

type PrivateTerms = Point & {
  address: string;
  plate: string;
  lockboxCode: string | null;
};

export type ListingTerms = PublicTerms & PrivateTerms;

/** The host's private draft. Nothing in it counts until it is published. */
export type Listing = Partial<ListingTerms> & { id: string; hostId: string };

/** The public side of a published listing. Its point is blurred. */
export type Vehicle = PublicTerms &
  Point &
  Rating & {
    id: string;
    hostId: string;
    status: 'active' | 'paused' | 'deleted';
    /** Paused by support; the host cannot resume it. */
    hidden: boolean;
    geohash: string;
    timezone: string;
    /** Copies of the unfinished blocks, so that search needs no second read. */
    booked: Span[];
    blocked: Span[];
    /** The end of the active trip, while there is one. */
    dueBack: number | null;
    /** When its last trip ended, once it has had one. */
    returnedAt?: number;
    tripCount: number;
    createdAt: number;
  };

export type Readings = { odometerKm: number; fuelPct: number };

/** The private side of a published listing, under the vehicle's id. */
export type VehicleSecrets = PrivateTerms & {
  id: string;
  hostId: string;
  accessDeviceId: string | null;
  lastReadings: Readings | null;
};

/** Binds a car's device to one vehicle, under the device's id. */
export type CarDevice = { id: string; vehicleId: string };

/** A booking's block has the booking's id. */
export type Block = Span & {
  id: string;
  vehicleId: string;
  hostId: string;
  reason: 'host' | 'booking';
  /** On blocks that the host made; one left by their cancellation lacks it. */
  editable?: true;
};
