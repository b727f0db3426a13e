import sharp from 'sharp';
import { addClaim } from '@dev/world/claims';
import { limits, rates } from '@domain/limits';
import { DAY } from '@domain/time';
import { readPublicPhoto } from '@server/photos/photoStore';
import { outcomeOf, testWorld } from '../support/world';

const world = testWorld();

const picture = (width, height, more = {}) =>
  sharp({
    create: { width, height, channels: 3, background: 'teal', ...more },
  });

const upload = (person, bytes, origin = {}) =>
  person.call('photo.upload', {
    purpose: 'listing',
    bookingId: null,
    source: 'camera',
    base64: bytes.toString('base64'),
    ...origin,
  });

test('a noisy photo is turned upright, stripped of metadata and kept within both budgets', async () => {
  const noisy = await picture(2000, 1500, {
    noise: { type: 'gaussian', mean: 128, sigma: 90 },
  })
    .withMetadata({ orientation: 6, exif: { IFD0: { Artist: 'Ana Silva' } } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await upload(await world.person(), noisy);
  for (const [size, mostBytes] of [
    ['small', 50_000],
    ['large', 700_000],
  ]) {
    const jpeg = await readPublicPhoto(world.db, `${photoUrl}_${size}`);
    const { width, height, exif } = await sharp(jpeg).metadata();
    expect(jpeg.length).toBeLessThanOrEqual(mostBytes);
    expect([height > width, exif]).toEqual([true, undefined]);
  }
});

test('only listing photos and avatars are public, and only a party uploads for a trip', async () => {
  const { renter, host, booking } = await world.trip('confirmed');
  const bytes = await picture(20, 20).png().toBuffer();
  const forTrip = { purpose: 'checkin', bookingId: booking.id };
  for (const origin of [{ purpose: 'licence' }, forTrip]) {
    const { photoUrl } = await upload(renter, bytes, origin);
    expect(await readPublicPhoto(world.db, `${photoUrl}_small`)).toBeNull();
  }
  expect(await outcomeOf(upload(host, bytes, forTrip))).toBe('notAllowed');
});

test('what is no photo, too large or too frequent is refused by name', async () => {
  const person = await world.person();
  const whole = await picture(400, 400).jpeg().toBuffer();
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  for (const bytes of [
    Buffer.from('plain words'),
    svg,
    whole.subarray(0, whole.length / 2),
  ]) {
    expect(await outcomeOf(upload(person, bytes))).toBe('photoUnreadable');
  }
  for (const bytes of [
    Buffer.alloc(limits.photoBytes + 1),
    await picture(7100, 7100).jpeg().toBuffer(),
  ]) {
    expect(await outcomeOf(upload(person, bytes))).toBe('photoTooLarge');
  }
  const spent = {
    id: `upload_${person.id}`,
    count: rates.upload.most,
    createdAt: world.now(),
  };
  await world.db.transact(async tx => tx.set('rateCounts', spent));
  expect(await outcomeOf(upload(person, whole))).toBe('tooOften');
  await world.pass(rates.upload.per);
  expect(await outcomeOf(upload(person, whole))).toBe('accepted');
});

test('a photo taken off a listing is deleted, unless a trip or a copied car shows it', async () => {
  const shots = ['left', 'right', 'front', 'back'];
  const { host, car } = await world.trip('confirmed', { car: { shots } });
  const [, copied, , kept] = car.photoUrls;
  await world.car(host, { photoUrls: [copied] });
  await world.db.transact(async tx =>
    tx.update('listings', car.id, { photoUrls: [kept] }),
  );
  await host.call('listing.publish', { vehicleId: car.id, pairingCode: null });
  const files = await Promise.all(
    car.photoUrls.map(id => readPublicPhoto(world.db, `${id}_small`)),
  );
  expect(files.map(Boolean)).toEqual([true, true, false, true]);
});

describe('a photo that nothing uses', () => {
  async function add(person, purpose, bookingId = null) {
    const jpeg = await picture(8, 8).jpeg().toBuffer();
    return (await upload(person, jpeg, { purpose, bookingId })).photoUrl;
  }
  const stillThere = async photos => {
    const files = (await world.all('photoFiles')).map(({ id }) => id).join();
    return Object.keys(photos).filter(name => files.includes(photos[name]));
  };

  test('goes after 30 days, while those of claims and listing drafts stay', async () => {
    const { host, renter, booking } = await world.trip('completed');
    const photos = {
      claimed: await add(host, 'claim', booking.id),
      contested: await add(renter, 'claim', booking.id),
      drafted: await add(host, 'listing'),
      retaken: await add(renter, 'checkout', booking.id),
      unsent: await add(host, 'claim', booking.id),
    };
    const { id: claimId } = await addClaim(world, booking, {
      photoUrls: [photos.claimed],
    });
    await renter.call('claim.contest', {
      claimId,
      note: 'It was there before.',
      photoUrls: [photos.contested],
    });
    await host.call('claim.withdraw', { claimId });
    await world.pass(30 * DAY - 1);
    expect(await stillThere(photos)).toEqual(Object.keys(photos));
    await world.pass(1);
    expect(await stillThere(photos)).toEqual([
      'claimed',
      'contested',
      'drafted',
    ]);
  });

  test('stays while its trip could take it, and for good in a check-in that failed', async () => {
    const { renter, booking } = await world.trip('confirmed', {
      inHours: 40 * 24,
    });
    const photos = {
      inspected: await add(renter, 'checkin', booking.id),
      queued: await add(renter, 'checkin', booking.id),
    };
    await world.pass(30 * DAY);
    expect(await stillThere(photos)).toEqual(['inspected', 'queued']);

    const { inspectionId } = await world.inspect(booking, 'checkin');
    await world.db.transact(async tx =>
      tx.update('inspections', inspectionId, { photoUrls: [photos.inspected] }),
    );
    await world.passTo(booking.end);
    await world.pass(30 * DAY);
    expect(await stillThere(photos)).toEqual(['inspected']);
  });
});
