import type { Point } from '../geo';
import type { Readings } from '../records/cars';
import type { SavedCard } from '../records/people';
import type { Photo } from '../records/photos';
import type { CarCommandKind } from '../records/trips';
import type { Span } from '../time';
import type { Call } from './call';

type OnTrip<More = {}> = { bookingId: string } & More;

export type CoreCalls = {
  'app.status': Call<
    {},
    {
      minimumVersion: string;
      appStoreUrl: string;
      playStoreUrl: string;
      termsUrl: string;
      privacyUrl: string;
      supportEmail: string;
    }
  >;
  'photo.upload': Call<
    Pick<Photo, 'purpose' | 'bookingId' | 'source'> & { base64: string },
    { photoUrl: string }
  >;
  'card.add': Call<{ token: string }, SavedCard>;
  'trip.book': Call<
    Span & {
      vehicleId: string;
      delivery: (Point & { address: string }) | null;
      cardId: string;
      /** What the renter was shown. Any other price is refused, not charged. */
      total: number;
      currency: string;
      consent: true;
    },
    { bookingId: string }
  >;
  'trip.accept': Call<OnTrip>;
  'trip.decline': Call<OnTrip<{ note: string }>>;
  /** `refund` is what the renter was shown. A smaller one is refused. */
  'trip.cancel': Call<OnTrip<{ refund: number }>>;
  'trip.cancelAsHost': Call<OnTrip<{ note: string }>>;
  'trip.extend': Call<OnTrip<{ end: number; total: number; cardId: string }>>;
  'trip.lastReadings': Call<OnTrip, Readings | null>;
  'trip.checkIn': Call<OnTrip<{ inspectionId: string }>>;
  'trip.correctReadings': Call<OnTrip<Readings>>;
  'trip.command': Call<OnTrip<{ kind: CarCommandKind }>>;
  'trip.lockboxCode': Call<OnTrip, { code: string }>;
  'trip.reportLockedOut': Call<OnTrip>;
  'trip.gotIn': Call<OnTrip>;
  'trip.checkOut': Call<OnTrip<{ inspectionId: string }>>;
};

export type CoreRefusal =
  | 'offline'
  | 'noAnswer'
  | 'unexpected'
  | 'invalidInput'
  | 'signedOut'
  | 'notAllowed'
  | 'notFound'
  | 'suspended'
  | 'tooOften'
  | 'serviceDown'
  | 'settingMissing'
  | 'photoUnreadable'
  | 'photoTooLarge'
  | 'photoNotYours'
  | 'photoGone'
  | 'licenceMissing'
  | 'licenceRejected'
  | 'licenceExpires'
  | 'licenceUnverified'
  | 'ownCar'
  | 'carUnavailable'
  | 'unpaidClaim'
  | 'tooShort'
  | 'tooLong'
  | 'tooSoon'
  | 'tooFarAhead'
  | 'noDelivery'
  | 'deliveryTooSoon'
  | 'deliveryTooFar'
  | 'justBooked'
  | 'carBusy'
  | 'tooManyRequests'
  | 'priceChanged'
  | 'refundChanged'
  | 'cardMissing'
  | 'cardDeclined'
  | 'tooManyCards'
  | 'paymentExpired'
  | 'paymentPending'
  | 'tripChanged'
  | 'requestLapsed'
  | 'alreadyStarted'
  | 'checkInNotOpen'
  | 'checkInClosed'
  | 'carStillOut'
  | 'carRefused'
  | 'carTimedOut'
  | 'lockFirst'
  | 'notLater'
  | 'tooLate'
  | 'refundTooLarge';
