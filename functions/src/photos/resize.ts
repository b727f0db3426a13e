import { limits } from '@domain/limits';
import type { PhotoSize } from '@domain/records/photos';
import { Refused } from '@domain/refusal';

const targets: Record<PhotoSize, { edge: number; mostBytes: number }> = {
  small: { edge: 800, mostBytes: 50_000 },
  // As base64 this stays under Firestore's 1 MiB for a document.
  large: { edge: 1600, mostBytes: 700_000 },
};

/** Quality and scale to try in turn, because a noisy picture compresses badly. */
const steps = [
  [80, 1],
  [62, 0.8],
  [50, 0.6],
  [40, 0.4],
  [30, 0.25],
] as const;

const acceptedFormats = ['jpeg', 'png', 'webp', 'heif'];

/** Both sizes of a picture as upright JPEGs with no metadata. */
export async function resizePhoto(bytes: Buffer) {
  // Loaded on first use, so that other actions do not start slower for it.
  const { default: sharp } = await import('sharp');
  const unreadable = () => Promise.reject(new Refused('photoUnreadable'));
  if (bytes.length === 0) {
    return unreadable();
  }
  const { format, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(unreadable);
  if (!acceptedFormats.includes(format)) {
    return unreadable();
  }
  if (width * height > limits.photoPixels) {
    throw new Refused('photoTooLarge');
  }

  const inside = { fit: 'inside', withoutEnlargement: true } as const;
  const { data, info } = await sharp(bytes)
    .autoOrient()
    .resize(targets.large.edge, targets.large.edge, inside)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const raw = {
    width: info.width,
    height: info.height,
    channels: info.channels,
  };

  async function encode({ edge, mostBytes }: (typeof targets)[PhotoSize]) {
    for (const [quality, scale] of steps) {
      const jpeg = await sharp(data, { raw })
        .resize(edge * scale, edge * scale, inside)
        .jpeg({ quality })
        .toBuffer();
      if (jpeg.length <= mostBytes) {
        return jpeg;
      }
    }
    throw new Refused('photoTooLarge');
  }
  const [small, large] = await Promise.all([
    encode(targets.small),
    encode(targets.large),
  ]);
  return { small, large };
}
