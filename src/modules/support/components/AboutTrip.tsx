import { carName } from '@domain/format';
import { Icon } from '@/components/Icon/Icon';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';

/** Which of the user's own trips a case is about, if any. */
export function AboutTrip({ bookingId }: { bookingId: string | null }) {
  const format = useFormat();
  const trip = useRecord('bookings', bookingId, { keep: true }).data;
  return (
    trip && (
      <Row>
        <Icon name="car-outline" colour="brandText" />
        <Text variant="row" grow>
          {carName(trip.car)} · {format.time(trip.start, trip.timezone, 'date')}
        </Text>
      </Row>
    )
  );
}
