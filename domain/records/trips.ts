import type { Point } from '../geo';
import type { Quote } from '../pricing';
import type { Span } from '../time';
import type { Readings, Vehicle } from './cars';
import type { Payment } from './payments';

export type Party = 'renter' | 'host';
export type Actor = Party | 'support' | 'system';

export type BookingStatus =
  | 'requested'
  | 'confirmed'
  | 'declined'
  | 'active'
  | 'completed'
  | 'cancelled'
  | 'disputed';

export type FreeExitReason = 'licenceUnreviewed' | 'carNotBack' | 'carWontOpen';

export type StopReason =
  | FreeExitReason
  | 'declined'
  | 'lapsed'
  | 'withdrawn'
  | 'byRenter'
  | 'byHost'
  | 'bySupport'
  | 'noShow'
  | 'paymentFailed';

/** An inspection's first four photos are these, in this order. */
export const angles = ['front', 'back', 'left', 'right'] as const;
export type Angle = (typeof angles)[number];

export type InspectionKind = 'checkin' | 'checkout';

/** Written once by the renter. It counts when the server pins it to a booking. */
export type Inspection = Readings & {
  id: string;
  bookingId: string;
  renterId: string;
  kind: InspectionKind;
  photoUrls: string[];
  createdAt: number;
};

/** An inspection that the server has checked and accepted. */
export type Evidence = Readings & {
  inspectionId: string;
  at: number;
  photoUrls: string[];
  /** Those chosen from the photo library instead of taken on the spot. */
  libraryPhotoUrls: string[];
};

/** The car as it was when booked. */
export type BookedCar = Pick<
  Vehicle,
  'make' | 'model' | 'year' | 'type' | 'fuel' | 'accessMethod' | 'lat' | 'lng'
> & { photoUrl: string };

export type Booking = Span &
  Quote & {
    id: string;
    vehicleId: string;
    renterId: string;
    hostId: string;
    status: BookingStatus;
    createdAt: number;
    /** When the renter agreed to later charges on the saved card. */
    consentAt: number;

    car: BookedCar;
    timezone: string;
    currency: string;
    priceHour: number;
    priceDay: number;
    delivery: (Point & { address: string }) | null;
    /** The trip's own payment first, then extensions and claims. */
    payments: Payment[];

    confirmedAt: number | null;
    stopped: { at: number; reason: StopReason; note: string } | null;
    /** When the licence was submitted, if it was still pending at booking. */
    pendingLicenceFrom: number | null;
    /** Set once this renter is told that the trip before is running late. */
    warnedCarLate: boolean;
    /** When the car came back, if that was after this trip's start. */
    carBackAt: number | null;
    unlockFailures: number;
    /** The car reported that it opened after a check-in had timed out. */
    openedLate: boolean;

    checkIn: Evidence | null;
    correction: (Readings & { at: number }) | null;
    /** What a connected car last confirmed; `unsure` after a lock that failed. */
    doors: 'locked' | 'unlocked' | 'unsure';
    unlockedAt: number | null;
    /** Holds the payout and any late charge until it is settled. */
    lockedOut: { at: number; settled: boolean } | null;
    /** The due time of the last reminder sent. */
    remindedFor: number;
    /** Started late hours on record, and those of them before an extension. */
    lateHours: number;
    lateHoursCarried: number;
    overdueReported: boolean;

    completedAt: number | null;
    /** Null on a completed trip that support ended. */
    checkOut: (Evidence & { lockFailed: boolean }) | null;
    /** The host may still accept the check-out or file a claim. */
    awaitsHostReview: boolean;
    openClaimIds: string[];
    /** Support cases that hold the payout. */
    holdingCaseIds: string[];
  };

/** Where the car stands, under the booking's id. Rules decide who learns it. */
export type Pickup = Point & {
  id: string;
  renterId: string;
  hostId: string;
  address: string;
  plate: string;
};

export type CarCommandKind = 'lock' | 'unlock';
export type CarAnswer = 'confirmed' | 'refused' | 'timedOut';

export type CarCommand = {
  id: string;
  bookingId: string;
  deviceId: string;
  kind: CarCommandKind;
  /** Null when the server itself locks a car again. */
  userId: string | null;
  sentAt: number;
  answer: CarAnswer | null;
};
