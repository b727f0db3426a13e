import { View } from 'react-native';
import { partyOf } from '@domain/booking/moves';
import { eventsOfOwnTrip, eventsOfTrip } from '@domain/queries/trips';
import type { Booking } from '@domain/records/trips';
import { useMe } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';
import { Column } from '../Layout/Layout';
import { Loaded } from '../Loaded/Loaded';
import { ShowMore } from '../Loaded/ShowMore';
import { RecordLine } from './RecordLine';

/** All that happened on a trip, oldest first. Both sides and support read it alike. */
export function TripRecordList({ booking }: { booking: Booking }) {
  const me = useMe();
  const record = usePagedList(
    limit =>
      partyOf(booking, me.id)
        ? eventsOfOwnTrip(booking.id, me.id, limit)
        : eventsOfTrip(booking.id, limit),
    { first: 40 },
  );
  return (
    <Loaded source={record}>
      {events => (
        <Column>
          <View role="list">
            {events.map((event, index) => (
              <RecordLine
                key={event.id}
                booking={booking}
                event={event}
                isLast={index === events.length - 1}
              />
            ))}
          </View>
          <ShowMore list={record} />
        </Column>
      )}
    </Loaded>
  );
}
