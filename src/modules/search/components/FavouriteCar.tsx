import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isFree } from '@domain/availability';
import { quotePlan, timesRefusal } from '@domain/booking/eligibility';
import type { Vehicle } from '@domain/records/cars';
import { Card } from '@/components/Card/Card';
import { Loaded } from '@/components/Loaded/Loaded';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useSearchTimes } from '@/hooks/useSearchPlan';
import { sizes } from '@/theme/metrics';
import { CarTile } from './CarTile';

function PricedCar({ car }: { car: Vehicle }) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const [times] = useSearchTimes();
  const now = useNow();
  if (car.status !== 'active') {
    return <CarTile car={car} offer={t('favourites.gone')} greyed />;
  }
  if (timesRefusal(times, now, car.minHours) || !isFree(car, times, now)) {
    return <CarTile car={car} offer={t('favourites.busy')} greyed />;
  }
  const { total } = quotePlan(car, { ...times, delivery: null });
  const amount = format.money(total, car.currency);
  return (
    <CarTile car={car} offer={t('car.total', { amount })} greyed={false} />
  );
}

const waiting = (state: ReactNode) => (
  <Card style={styles.waiting}>{state}</Card>
);

/** Each row reads its own car, so a long list pays only for what is seen. */
export function FavouriteCar({ vehicleId }: { vehicleId: string }) {
  return (
    <Loaded source={useRecord('vehicles', vehicleId)} frame={waiting}>
      {car => <PricedCar car={car} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  waiting: { minHeight: 300, marginHorizontal: sizes.gutter, marginBottom: 16 },
});
