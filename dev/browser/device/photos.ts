import type { PhotoPurpose } from '@domain/records/photos';
import { angles } from '@domain/records/trips';
import { fromUint8Array } from 'js-base64';
import type { Device } from '@/device/device';
import { drawCar } from '../../art/car';
import { nth } from '../../art/chance';
import { drawLicence } from '../../art/licence';
import { drawPortrait } from '../../art/portrait';
import type { CarArt } from '../../world/cars';
import { control } from '../devServer';
import { phone } from './phone';

const shotsTaken = new Map<string, number>();

/** The id of the trip or listing that is on screen, from the page's address. */
const idOnScreen = () =>
  new URLSearchParams(location.search).get('bookingId') ??
  location.pathname.split('/')[2] ??
  null;

/** The pretend camera sees what it is asked for, and walks round a car. */
async function view(purpose: PhotoPurpose) {
  if (purpose === 'avatar') {
    return drawPortrait(Date.now());
  }
  if (purpose === 'licence') {
    return drawLicence({
      name: 'Specimen',
      number: 'D1234567',
      country: 'US',
      expiry: '2039-12-31',
    });
  }
  const id = idOnScreen();
  const art = await control<CarArt>('camera-subject', { id });
  const walk = [purpose, id, art.backdrop].join();
  // A listing leads with the car's side.
  const shot = shotsTaken.get(walk) ?? (purpose === 'listing' ? 2 : 0);
  shotsTaken.set(walk, shot + 1);
  return drawCar({ ...art, angle: nth(angles, shot) });
}

async function shoot(svg: string) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

const chooseFiles = (most: number) =>
  new Promise<Blob[]>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: most > 1,
    });
    input.onchange = input.oncancel = () =>
      resolve([...(input.files ?? [])].slice(0, most));
    input.click();
  });

const keep = async (file: Blob): Promise<string> =>
  (await fetch('/control/files', { method: 'POST', body: file })).json();

export const photos: Device['photos'] = {
  async pick(source, most, purpose) {
    if (source === 'camera' && phone().camera === 'denied') {
      return { problem: 'denied' };
    }
    const files =
      source === 'camera'
        ? [await shoot(await view(purpose))]
        : await chooseFiles(most);
    return Promise.all(
      files.map(async file => ({ source, uri: await keep(file) })),
    );
  },
  async read(uri) {
    const bytes = await (await fetch(uri)).arrayBuffer();
    return fromUint8Array(new Uint8Array(bytes)) || null;
  },
};
