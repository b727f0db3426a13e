import type { Photo } from '@domain/records/photos';
import { Refused } from '@domain/refusal';
import { idField } from '@domain/schemas/fields';
import { checked } from '../core/action';
import type { Reader } from '../core/database';

type Origin = Pick<Photo, 'ownerId' | 'purpose' | 'bookingId'>;

/** The photos, if this user uploaded every one of them for this very use. */
export const ownPhotos = (
  reader: Reader,
  photoUrls: string[],
  origin: Origin,
) =>
  Promise.all(
    photoUrls.map(async photoUrl => {
      const photo = await reader.get('photos', checked(idField, photoUrl));
      if (
        photo?.ownerId !== origin.ownerId ||
        photo.purpose !== origin.purpose ||
        photo.bookingId !== origin.bookingId
      ) {
        throw new Refused('photoNotYours');
      }
      return photo;
    }),
  );
