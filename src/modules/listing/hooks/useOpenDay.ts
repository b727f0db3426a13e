import { useNavigation } from '@react-navigation/native';
import type { FleetDay } from '@domain/listing/fleet';
import { tripBlockAt } from '@domain/queries/listing';
import type { Vehicle } from '@domain/records/cars';
import { useTask } from '@/hooks/useTask';
import { useBackend } from '@/providers/outside';
import { fetchList } from '@/services/records.service';

/** Opens a day's one trip, or else the car's schedule at that day. */
export function useOpenDay({ id: vehicleId, hostId }: Vehicle) {
  const backend = useBackend();
  const navigation = useNavigation();
  // A vehicle is public, so it tells only when its trips are, not which they are.
  const findTrip = useTask((start: number) =>
    fetchList(backend, tripBlockAt(hostId, vehicleId, start)),
  );
  return async ({ day, uses }: FleetDay) => {
    const [trip, another] = uses.filter(({ kind }) => kind === 'trip');
    const found = trip && !another ? await findTrip.run(trip.start) : null;
    const bookingId = found?.ok && found.result[0]?.id;
    if (bookingId) {
      navigation.navigate('Trip', { bookingId });
    } else {
      navigation.navigate('CarSchedule', { vehicleId, day });
    }
  };
}
