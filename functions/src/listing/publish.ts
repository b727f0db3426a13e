import zoneAt from '@photostructure/tz-lookup';
import { omit } from 'es-toolkit';
import type { InputOf } from '@domain/api';
import { blurPoint, geohashOf } from '@domain/geo';
import { limits } from '@domain/limits';
import { carsOfHost } from '@domain/queries/core';
import { Refused } from '@domain/refusal';
import { listingSchema } from '@domain/schemas/listing';
import { checked, refuseIf, type UserCall } from '../core/action';
import { spendRate } from '../core/rateLimit';
import type { Work } from '../core/run';
import { ownPhotos } from '../photos/ownership';
import { saveVehicle } from './saveVehicle';

async function pairedDevice(call: UserCall, pairingCode: string) {
  await call.transact(work => spendRate(work, 'pairing', call.user.id));
  const { deviceId } = await call.vehicleAccess.pair({ pairingCode });
  if (!deviceId) {
    throw new Refused('pairingFailed');
  }
  return deviceId;
}

async function bindDevice(work: Work, deviceId: string, vehicleId: string) {
  const id = encodeURIComponent(deviceId);
  const bound = await work.get('carDevices', id);
  refuseIf(bound && bound.vehicleId !== vehicleId && 'deviceTaken');
  work.set('carDevices', { id, vehicleId });
}

const freshCar = (now: number) => ({
  status: 'active' as const,
  hidden: false,
  booked: [],
  blocked: [],
  dueBack: null,
  ratingAvg: 0,
  ratingCount: 0,
  ratingSum: 0,
  tripCount: 0,
  createdAt: now,
});

/** Checks a host's draft and publishes it, without what only a renter may learn. */
export async function publishListing(
  call: UserCall,
  { vehicleId: id, pairingCode }: InputOf<'listing.publish'>,
) {
  const hostId = call.user.id;
  const newDeviceId = pairingCode && (await pairedDevice(call, pairingCode));

  await call.once(async work => {
    const [draft, before, secrets] = await Promise.all([
      work.need('listings', id),
      work.get('vehicles', id),
      work.get('vehicleSecrets', id),
    ]);
    const isOwn =
      draft.hostId === hostId && (before ?? draft).hostId === hostId;
    refuseIf(!isOwn && 'notAllowed');
    refuseIf(before?.status === 'deleted' && 'notFound');
    if (!before) {
      const most = limits.carsPerHost;
      const cars = await work.list(carsOfHost(hostId));
      refuseIf(cars.length >= most && { code: 'tooManyCars', facts: { most } });
    }
    const { address, plate, lockboxCode, lat, lng, ...terms } = checked(
      listingSchema,
      omit(draft, ['id', 'hostId']),
    );
    await ownPhotos(work, terms.photoUrls, {
      ownerId: hostId,
      purpose: 'listing',
      bookingId: null,
    });

    const accessDeviceId = newDeviceId || (secrets?.accessDeviceId ?? null);
    refuseIf(
      terms.accessMethod === 'connected' && !accessDeviceId && 'pairingNeeded',
    );
    if (newDeviceId) {
      await bindDevice(work, newDeviceId, id);
    }
    work.set('vehicleSecrets', {
      id,
      hostId,
      address,
      plate,
      lat,
      lng,
      accessDeviceId,
      // Trips booked as lockbox trips still need it after a change of method.
      lockboxCode: lockboxCode ?? secrets?.lockboxCode ?? null,
      lastReadings: secrets?.lastReadings ?? null,
    });
    const point = blurPoint({ lat, lng });
    await saveVehicle(work, {
      ...(before ?? freshCar(work.now)),
      ...terms,
      ...point,
      id,
      hostId,
      geohash: geohashOf(point),
      timezone: zoneAt(lat, lng),
    });
    work.update('users', hostId, { isHost: true });
  });
}
