import type { Licence } from '../records/people';
import type { PhotoPurpose } from '../records/photos';
import type { Booking } from '../records/trips';
import { query } from './query';

export const userWithEmail = (email: string) =>
  query('users', { where: [['email', '==', email]], limit: 1 });

export const usersWithLicence = ({ country, number }: Licence) =>
  query('users', {
    where: [
      ['licence.country', '==', country],
      ['licence.number', '==', number],
    ],
    limit: 10,
  });

/** Enough to tell whether the renter has any trip in these states. */
export const anyTripOfRenter = (
  renterId: string,
  statuses: Booking['status'][],
) =>
  query('bookings', {
    where: [
      ['renterId', '==', renterId],
      ['status', 'in', statuses],
    ],
    limit: 1,
  });

/** Few enough for one transaction to delete. */
export const photosUploadedFor = (ownerId: string, purpose: PhotoPurpose) =>
  query('photos', {
    where: [
      ['ownerId', '==', ownerId],
      ['purpose', '==', purpose],
    ],
    limit: 7,
  });
