import { randomUUID } from 'node:crypto';
import {
  photoFileId,
  publicPurposes,
  type Photo,
  type PhotoSize,
} from '@domain/records/photos';
import type { Reader, Transaction } from '../core/database';

// Where the bytes live is known here and in the rule for `photoFiles` alone.

export const photoSizes: PhotoSize[] = ['small', 'large'];

export function storePhoto(
  tx: Transaction,
  photo: Photo,
  viewerIds: string[],
  files: Record<PhotoSize, Buffer>,
) {
  tx.set('photos', photo);
  for (const size of photoSizes) {
    tx.set('photoFiles', {
      id: photoFileId(photo.id, size),
      isPublic: publicPurposes.some(purpose => purpose === photo.purpose),
      viewerIds,
      jpegBase64: files[size].toString('base64'),
    });
  }
}

export function deletePhoto(tx: Transaction, photoUrl: string) {
  tx.delete('photos', photoUrl);
  for (const size of photoSizes) {
    tx.delete('photoFiles', photoFileId(photoUrl, size));
  }
}

/** One size as base64, whoever may view it: the caller decides that. */
export const readPhoto = async (
  reader: Reader,
  photoUrl: string,
  size: PhotoSize,
) => (await reader.get('photoFiles', photoFileId(photoUrl, size)))?.jpegBase64;

/** Makes a copy for one user alone, apart from any trip. Null if it has gone. */
export async function copyPhoto(
  tx: Transaction,
  photoUrl: string,
  ownerId: string,
) {
  const [photo, small, large] = await Promise.all([
    tx.get('photos', photoUrl),
    readPhoto(tx, photoUrl, 'small'),
    readPhoto(tx, photoUrl, 'large'),
  ]);
  if (!photo || !small || !large) {
    return null;
  }
  const id = randomUUID();
  storePhoto(tx, { ...photo, id, ownerId, bookingId: null }, [ownerId], {
    small: Buffer.from(small, 'base64'),
    large: Buffer.from(large, 'base64'),
  });
  return id;
}

export async function readPublicPhoto(reader: Reader, fileId: string) {
  const file = await reader.get('photoFiles', fileId);
  return file?.isPublic ? Buffer.from(file.jpegBase64, 'base64') : null;
}
