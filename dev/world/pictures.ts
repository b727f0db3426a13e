import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';
import type { Photo } from '@domain/records/photos';
import { storePhoto } from '@server/photos/photoStore';
import { resizePhoto } from '@server/photos/resize';
import type { Stage } from './stage';

const BLANK = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';

export const rasterise = (svg: string) =>
  sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();

const filesOf = memoize(async (svg: string) =>
  resizePhoto(await rasterise(svg)),
);

/** A drawing in the sizes that are stored. Each drawing is resized only once. */
export const pictureFiles = ({ pictures }: Stage, svg: string) =>
  filesOf(pictures === 'drawn' ? svg : BLANK);

/** Stores a drawing as an upload would. */
export async function addPicture(
  stage: Stage,
  svg: string,
  origin: Pick<Photo, 'ownerId' | 'purpose'> & Partial<Photo>,
  viewerIds = [origin.ownerId],
) {
  const { server } = stage;
  const files = await pictureFiles(stage, svg);
  const photo: Photo = {
    id: randomUUID(),
    bookingId: null,
    source: 'camera',
    createdAt: server.now(),
    ...origin,
  };
  await server.db.transact(async tx => storePhoto(tx, photo, viewerIds, files));
  return photo.id;
}
