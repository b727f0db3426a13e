import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';

/** A car of this user's. A deleted one, or anyone else's, counts as missing. */
export function useOwnCar(vehicleId: string | undefined) {
  const me = useMe();
  const source = useRecord('vehicles', vehicleId);
  const car = source.data;
  const isGone = car && (car.hostId !== me.id || car.status === 'deleted');
  return isGone ? { ...source, data: null } : source;
}
