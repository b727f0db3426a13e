import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { carName } from '@domain/format';
import { inspectedTripsOfCar } from '@domain/queries/claims';
import type { Vehicle } from '@domain/records/cars';
import type { DamageAngle } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Column } from '@/components/Layout/Layout';
import { Loaded } from '@/components/Loaded/Loaded';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { Spinner, StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { usePagedList } from '@/hooks/useRecords';
import { useCar } from '@/hooks/useCar';
import type { ScreenProps } from '@/navigation/routes';
import { sizes } from '@/theme/metrics';
import { AngleChoice } from '../components/AngleChoice';
import { CarDamage } from '../components/CarDamage';
import { InspectedTrip } from '../components/InspectedTrip';
import { MarkSheet } from '../components/MarkSheet';

function ConditionPage({ car }: { car: Vehicle }) {
  const { t } = useTranslation('claims');
  const [angle, setAngle] = useState<DamageAngle>('front');
  const [marking, setMarking] = useState<{ booking?: Booking }>();
  const trips = usePagedList(
    limit => inspectedTripsOfCar(car.id, car.hostId, limit),
    { first: 6 },
  );
  const latest = trips.data?.[0];
  return (
    <PlainPage
      bare
      title={t('condition.title')}
      footer={
        <Button
          icon="add"
          label={t('condition.mark')}
          onPress={() => setMarking({ booking: latest })}
        />
      }
    >
      <FlashList
        data={trips.data}
        keyExtractor={booking => booking.id}
        renderItem={({ item: booking }) => (
          <InspectedTrip
            booking={booking}
            angle={angle}
            onMark={() => setMarking({ booking })}
          />
        )}
        onEndReached={trips.loadMore}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap={20} style={styles.header}>
            <Text variant="title">{carName(car)}</Text>
            <CarDamage car={car} />
            {latest && (
              <Section title={t('condition.inspections')} icon="camera-outline">
                <AngleChoice
                  label={t('condition.angle')}
                  angle={angle}
                  onChange={setAngle}
                />
              </Section>
            )}
          </Column>
        }
        ListEmptyComponent={
          <Loaded source={trips}>
            {() => (
              <StateMessage
                icon="camera-outline"
                title={t('condition.noTrips')}
                text={t('condition.noTripsHint')}
              />
            )}
          </Loaded>
        }
        ListFooterComponent={trips.loadingMore ? <Spinner /> : null}
      />
      {marking && (
        <MarkSheet
          vehicleId={car.id}
          booking={marking.booking}
          firstAngle={angle}
          onClose={() => setMarking(undefined)}
        />
      )}
    </PlainPage>
  );
}

export function ConditionScreen({ route }: ScreenProps<'Condition'>) {
  const { t } = useTranslation('claims');
  return (
    <LoadedPage
      title={t('condition.title')}
      source={useCar(route.params.vehicleId)}
    >
      {car => <ConditionPage car={car} />}
    </LoadedPage>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.gutter, paddingBottom: 12 },
  header: { paddingVertical: 12 },
});
