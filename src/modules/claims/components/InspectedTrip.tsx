import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DamageAngle } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { IconButton } from '@/components/Button/IconButton';
import { Card } from '@/components/Card/Card';
import { AnglePhotos } from '@/components/Evidence/AnglePhotos';
import { useInspectionShots } from '@/components/Evidence/shots';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePerson } from '@/hooks/usePerson';

type Props = { booking: Booking; angle: DamageAngle; onMark(): void };

/** One trip in a car's condition history, seen from one angle. */
export function InspectedTrip({ booking, angle, onMark }: Props) {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const { name } = usePerson(booking.renterId);
  const date = useFormat().time(booking.start, booking.timezone, 'fullDate');
  const hasPhotos = useInspectionShots()(booking, angle).length > 0;
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Column gap={0} grow>
          <Text variant="row">{date}</Text>
          <Text variant="meta" colour="muted" numberOfLines={1}>
            {name}
          </Text>
        </Column>
        <IconButton
          on="tint"
          icon="add"
          label={t('condition.markFrom', { date })}
          onPress={onMark}
        />
        <IconButton
          icon="chevron-forward"
          colour="muted"
          label={t('condition.open', { date })}
          onPress={() =>
            navigation.navigate('Evidence', { bookingId: booking.id })
          }
        />
      </Row>
      {hasPhotos ? (
        <AnglePhotos booking={booking} angle={angle} />
      ) : (
        <Text colour="muted">{t('condition.noExtras')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: 12, padding: 12 } });
