import type { VehicleSecrets } from '@domain/records/cars';
import { Refused } from '@domain/refusal';
import { refuseIf, type UserCall } from '../core/action';
import { spendRate } from '../core/rateLimit';
import type { Work } from '../core/run';

export async function pairedDevice(call: UserCall, pairingCode: string) {
  await call.transact(work => spendRate(work, 'pairing', call.user.id));
  const { deviceId } = await call.vehicleAccess.pair({ pairingCode });
  if (!deviceId) {
    throw new Refused('pairingFailed');
  }
  return deviceId;
}

export async function bindDevice(
  work: Work,
  deviceId: string,
  vehicleId: string,
) {
  const id = encodeURIComponent(deviceId);
  const bound = await work.get('carDevices', id);
  refuseIf(bound && bound.vehicleId !== vehicleId && 'deviceTaken');
  work.set('carDevices', { id, vehicleId });
}

/** Lets the device that a car has had be paired with another. */
export function freeDevice(work: Work, secrets: VehicleSecrets | null) {
  if (secrets?.accessDeviceId) {
    work.delete('carDevices', encodeURIComponent(secrets.accessDeviceId));
  }
}
