import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { carName } from '@domain/format';
import type { Booking } from '@domain/records/trips';
import { TripStatusBadge } from '@/components/Badge/TripStatusBadge';
import { Button } from '@/components/Button/Button';
import { Tappable } from '@/components/Button/Tappable';
import { Callout } from '@/components/Callout/Callout';
import { Card } from '@/components/Card/Card';
import { Gradient } from '@/components/Gradient/Gradient';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { useNextStep } from '@/components/NextStep/useNextStep';
import { PublicPhoto } from '@/components/Photo/Photo';
import { usePickup } from '@/components/Pickup/usePickup';
import { Text } from '@/components/Text/Text';
import { useMe } from '@/hooks/useMe';
import { usePerson } from '@/hooks/usePerson';
import { useSpanText } from '@/hooks/useSpanText';

type Props = { booking: Booking };

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={16} colour="muted" />
      <Text numberOfLines={2} grow>
        {text}
      </Text>
    </Row>
  );
}

/** Reading it here also keeps it for a renter who arrives with no signal. */
function Address({ booking }: Props) {
  const { data } = usePickup(booking);
  return data && <Fact icon="location-outline" text={data.address} />;
}

function Renter({ booking }: Props) {
  return <Fact icon="person-outline" text={usePerson(booking.renterId).name} />;
}

export function TripTile({ booking }: Props) {
  const navigation = useNavigation();
  const isHost = useMe().id === booking.hostId;
  const { notice, freeExit, action } = useNextStep(booking);
  const times = useSpanText(booking, booking.timezone);
  const { car } = booking;
  const isLive = !booking.stopped && !booking.completedAt;
  return (
    <Card style={styles.card}>
      <Tappable
        onPress={() => navigation.navigate('Trip', { bookingId: booking.id })}
      >
        <View style={styles.header}>
          <PublicPhoto
            photoUrl={car.photoUrl}
            style={StyleSheet.absoluteFill}
          />
          <Gradient kind="darkBottom" style={styles.shade} />
          <TripStatusBadge status={booking.status} />
          <Text variant="section" colour="onBrand" numberOfLines={2}>
            {carName(car)}
          </Text>
        </View>
        <Column style={styles.body}>
          <Column gap={6}>
            <Fact icon="calendar-outline" text={times} />
            {isHost ? (
              <Renter booking={booking} />
            ) : (
              isLive && <Address booking={booking} />
            )}
          </Column>
          <Callout {...notice} text={freeExit ?? notice.text} />
        </Column>
      </Tappable>
      {action && <Button small {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: 16 },
  header: {
    minHeight: 168,
    padding: 14,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  shade: { top: '35%' },
  body: { padding: 14 },
  action: { marginHorizontal: 14, marginBottom: 14 },
});
