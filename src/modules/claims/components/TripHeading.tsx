import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { carName } from '@domain/format';
import type { Booking } from '@domain/records/trips';
import { ListRow } from '@/components/ListRow/ListRow';
import { PublicPhoto } from '@/components/Photo/Photo';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { usePerson } from '@/hooks/usePerson';
import { radius } from '@/theme/metrics';

/** Which trip this is about, and with whom. It leads to the trip. */
export function TripHeading({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { id: bookingId, car, hostId, renterId, start, timezone } = booking;
  const otherId = useMe().id === renterId ? hostId : renterId;
  const { name } = usePerson(otherId, { keep: true });
  return (
    <ListRow
      leading={<PublicPhoto photoUrl={car.photoUrl} style={styles.photo} />}
      title={carName(car)}
      detail={`${useFormat().time(start, timezone, 'date')} · ${name}`}
      onPress={() => navigation.navigate('Trip', { bookingId }, { pop: true })}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 48, borderRadius: radius.field },
});
