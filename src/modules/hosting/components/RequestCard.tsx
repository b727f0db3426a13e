import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { carName } from '@domain/format';
import type { Booking } from '@domain/records/trips';
import { RuledCard } from '@/components/Card/Card';
import { Column, Row } from '@/components/Layout/Layout';
import { ListRow } from '@/components/ListRow/ListRow';
import { RequestAnswer } from '@/components/Request/RequestAnswer';
import { Figure } from '@/components/Price/Figure';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useSpanText } from '@/hooks/useSpanText';
import { CarThumb } from './CarThumb';

export function RequestCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  const format = useFormat();
  const { id: bookingId, start, end, timezone, delivery } = booking;
  const car = carName(booking.car);
  const times = useSpanText(booking, timezone);
  return (
    <Column role="group" aria-label={t('needs.request', { car })}>
      <RuledCard>
        <Column gap={2} style={styles.terms}>
          <ListRow
            leading={<CarThumb photoUrl={booking.car.photoUrl} />}
            title={car}
            onPress={() => navigation.navigate('Trip', { bookingId })}
          />
          <Text>{times}</Text>
          <Row justify="space-between" wrap>
            <Text>
              {t('needs.youEarn', { length: format.duration(end - start) })}
            </Text>
            <Figure
              largest="total"
              amount={booking.hostEarnings}
              currency={booking.currency}
            />
          </Row>
          {delivery && (
            <Text variant="meta" colour="muted">
              {t('deliverTo', { address: delivery.address })}
            </Text>
          )}
        </Column>
        <Column style={styles.answer}>
          <RequestAnswer booking={booking} />
        </Column>
      </RuledCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  terms: { paddingTop: 4, paddingBottom: 12 },
  answer: { paddingTop: 12, paddingBottom: 16 },
});
