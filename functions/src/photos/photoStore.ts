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

export async function readPublicPhoto(reader: Reader, fileId: string) {
  const file = await reader.get('photoFiles', fileId);
  return file?.isPublic ? Buffer.from(file.jpegBase64, 'base64') : null;
}
