import { range } from 'es-toolkit';
import { vehicleTypes } from '@domain/records/cars';
import { truck } from '@dev/world/cars';
import { addPerson } from '@dev/world/people';
import { storePhoto } from '@server/photos/photoStore';
import { writeListing } from '@/services/listings.service';
import { call, write } from './calls';

export const castSizes = { renter: 16, host: 5, agent: 2 };
export const CARS = 10;

const places = [
  { lat: 37.769, lng: -122.422, currency: 'USD' },
  { lat: 48.857, lng: 2.352, currency: 'EUR' },
  { lat: 35.681, lng: 139.767, currency: 'JPY' },
];
const files = { small: Buffer.from('small'), large: Buffer.from('large') };

export function join(soak, role) {
  const id = soak.newId(role);
  // Each push and mail is a job, which would crowd out the rest.
  const wants = soak.luck.chance(0.15);
  return soak.timeline.after(0, () =>
    addPerson(soak.stage, {
      id,
      email: `${id}@example.com`,
      licence: { number: id.toUpperCase() },
      isSupport: role === 'agent',
      noticeSettings: {
        pushTrips: wants,
        pushMessages: wants,
        mailUrgent: wants,
      },
    }),
  );
}

/** Stores photos as uploads would, without the cost of resizing them. */
export async function photos(
  { soak, actor },
  count,
  purpose,
  bookingId = null,
) {
  const ids = range(count).map(() => soak.newId('photo'));
  const origin = { ownerId: actor, purpose, bookingId, source: 'camera' };
  await soak.timeline.after(0, () =>
    soak.stage.server.db.transact(async tx =>
      ids.forEach(id =>
        storePhoto(
          tx,
          { ...origin, id, createdAt: soak.now() },
          [actor],
          files,
        ),
      ),
    ),
  );
  return ids;
}

/** Writes a draft with fresh terms, and publishes it whatever the rules said. */
export async function publish(turn, id, hostId) {
  const { luck, records, newId } = turn.soak;
  const { lat, lng, currency } = luck.pick(places);
  const draft = {
    ...truck,
    id,
    hostId,
    lng,
    currency,
    lat: lat + luck.whole(0, 30) / 1000,
    photoUrls: await photos(turn, 1, 'listing'),
    type: luck.pick(vehicleTypes),
    priceHour: luck.whole(501, 1999),
    priceDay: luck.whole(2501, 9999),
    instantBook: luck.chance(0.7),
    deliveryEnabled: luck.chance(0.7),
    deliveryFee: luck.whole(1, 2500),
    accessMethod: luck.chance(0.65) ? 'connected' : 'lockbox',
    turnaroundMinutes: luck.pick([0, 0, 30]),
  };
  await write(turn, 'listings', draft, async app =>
    writeListing(
      app,
      draft,
      (
        await turn.soak.db.get('users', hostId)
      )?.draftId,
    ),
  );
  const isPaired = records.get('vehicleSecrets', id)?.accessDeviceId;
  const code = newId('device').replace(/\D/g, '').padStart(6, '0');
  return call(turn, 'listing.publish', {
    vehicleId: id,
    pairingCode: isPaired ? null : code,
  });
}

export async function assembleCast(soak) {
  for (const [role, size] of Object.entries(castSizes)) {
    await Promise.all(range(size).map(() => join(soak, role)));
  }
  for (const index of range(CARS)) {
    const actor = `host-${(index % castSizes.host) + 1}`;
    await publish({ soak, step: 0, actor }, soak.newId('car'), actor);
  }
}
