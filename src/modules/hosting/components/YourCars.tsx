import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { orderBy } from 'es-toolkit';
import type { Vehicle } from '@domain/records/cars';
import { Button } from '@/components/Button/Button';
import { RuledCard } from '@/components/Card/Card';
import { HostCarRow } from '@/components/HostCar/HostCarRow';
import { Section } from '@/components/Section/Section';
import { Folded } from './Folded';

export function ListCarButton({ kind }: { kind: 'primary' | 'outline' }) {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  return (
    <Button
      kind={kind}
      icon="add"
      label={t('cars.list')}
      onPress={() => navigation.navigate('ListingEditor')}
    />
  );
}

export function YourCars({ cars }: { cars: Vehicle[] }) {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  const fleet = (
    <Button
      kind="quiet"
      small
      icon="calendar-outline"
      label={t('cars.fleet')}
      onPress={() => navigation.navigate('Fleet')}
    />
  );
  return (
    <Section title={t('cars.title')} aside={cars.length > 0 && fleet}>
      <Folded items={orderBy(cars, ['createdAt'], ['desc'])} first={5}>
        {shown => (
          <RuledCard>
            {shown.map(car => (
              <HostCarRow key={car.id} car={car} />
            ))}
          </RuledCard>
        )}
      </Folded>
      <ListCarButton kind="outline" />
    </Section>
  );
}
