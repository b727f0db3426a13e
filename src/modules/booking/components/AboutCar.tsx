import { useTranslation } from 'react-i18next';
import { reviewsOfCar } from '@domain/queries/core';
import type { Vehicle } from '@domain/records/cars';
import { Card } from '@/components/Card/Card';
import { HouseRules } from '@/components/HouseRules/HouseRules';
import { ListRow } from '@/components/ListRow/ListRow';
import { PersonRow } from '@/components/Person/PersonRow';
import { RatingSummary } from '@/components/Rating/Rating';
import { ReviewList } from '@/components/Rating/ReviewList';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';

const accessIcons = {
  connected: 'phone-portrait-outline',
  lockbox: 'key-outline',
} as const;

/** What the host and past renters say of a car. */
export function AboutCar({ car }: { car: Vehicle }) {
  const { t } = useTranslation(['booking', 'common']);
  return (
    <>
      <Section ruled icon="car-outline" title={t('car.about')}>
        {!!car.description && <Text>{car.description}</Text>}
        <ListRow
          icon={accessIcons[car.accessMethod]}
          title={t(`common:access.${car.accessMethod}`)}
          detail={t(`car.${car.accessMethod}`)}
        />
        <Card>
          <PersonRow userId={car.hostId} party="host" />
        </Card>
      </Section>
      {car.houseRules.length > 0 && (
        <Section ruled icon="list-outline" title={t('car.rules')}>
          <HouseRules rules={car.houseRules} />
        </Section>
      )}
      <Section
        ruled
        icon="star-outline"
        title={t('car.reviews')}
        aside={<RatingSummary rating={car} />}
      >
        <ReviewList queryOf={limit => reviewsOfCar(car.id, limit)} />
      </Section>
    </>
  );
}
