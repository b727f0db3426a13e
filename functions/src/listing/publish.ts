import zoneAt from '@photostructure/tz-lookup';
import { omit, pick } from 'es-toolkit';
import type { InputOf } from '@domain/api';
import { limits } from '@domain/limits';
import { publicCar } from '@domain/listing/publicCar';
import { carsOfHost } from '@domain/queries/core';
import { listingSchema } from '@domain/schemas/listing';
import { checked, refuseIf, type UserCall } from '../core/action';
import { ownPhotos } from '../photos/ownership';
import { addBlocks } from './blocks';
import { bindDevice, freeDevice, pairedDevice } from './devices';
import { saveVehicle } from './saveVehicle';

/** Checks a host's draft and publishes it, without what only a renter may learn. */
export async function publishListing(
  call: UserCall,
  { vehicleId: id, pairingCode, blocks = [] }: InputOf<'listing.publish'>,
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
    const terms = checked(listingSchema, omit(draft, ['id', 'hostId']));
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
      freeDevice(work, secrets);
      await bindDevice(work, newDeviceId, id);
    }
    work.set('vehicleSecrets', {
      id,
      hostId,
      ...pick(terms, ['address', 'plate', 'lat', 'lng']),
      accessDeviceId,
      // Trips booked as lockbox trips still need it after a change of method.
      lockboxCode: terms.lockboxCode ?? secrets?.lockboxCode ?? null,
      lastReadings: secrets?.lastReadings ?? null,
    });
    const timezone = zoneAt(terms.lat, terms.lng);
    const car = publicCar(terms, { id, hostId, timezone }, before, work.now);
    await saveVehicle(work, car);
    if (blocks.length > 0) {
      await addBlocks(work, car, blocks);
    }
    if (!(await work.need('users', hostId)).isHost) {
      work.update('users', hostId, { isHost: true });
    }
  });
}
