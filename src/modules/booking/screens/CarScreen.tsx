import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { carName } from '@domain/format';
import type { Vehicle } from '@domain/records/cars';
import { Badge } from '@/components/Badge/Badge';
import { Button } from '@/components/Button/Button';
import { HeartButton } from '@/components/Favourite/HeartButton';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { PhotoPage } from '@/components/Page/PhotoPage';
import { useCar } from '@/hooks/useCar';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';
import { AboutCar } from '../components/AboutCar';
import { AvailabilitySection } from '../components/AvailabilitySection';
import { CarFacts } from '../components/CarFacts';
import { CarFooter } from '../components/CarFooter';
import { DeliveryChoice } from '../components/DeliveryChoice';
import { LongerTripOffer } from '../components/LongerTripOffer';
import { PhotoPager } from '../components/PhotoPager';
import { PriceSection } from '../components/PriceSection';
import { TimesSection } from '../components/TimesSection';
import { WhereSection } from '../components/WhereSection';
import { useCarPlan } from '../hooks/useCarPlan';

function CarPage({
  car,
  isPreview = false,
  delivered = false,
}: {
  car: Vehicle;
  isPreview?: boolean;
  delivered?: boolean;
}) {
  const { t } = useTranslation(['booking', 'common']);
  const navigation = useNavigation();
  const isOwn = useMe().id === car.hostId;
  const trip = useCarPlan(car, delivered);
  const { plan, chooseTimes } = trip;
  const traits = [
    car.year,
    t(`common:types.${car.type}`),
    car.tripCount > 0 && t('common:person.trips', { count: car.tripCount }),
  ];
  return (
    <PhotoPage
      title={carName(car)}
      subtitle={traits.filter(Boolean).join(' · ')}
      picture={<PhotoPager photoUrls={car.photoUrls} />}
      badge={
        car.instantBook && (
          <Badge tone="good" icon="flash" label={t('car.instant')} />
        )
      }
      actions={!isOwn && <HeartButton vehicleId={car.id} />}
      footer={<CarFooter car={car} trip={trip} isPreview={isPreview} />}
    >
      <CarFacts car={car} />
      <LongerTripOffer
        car={car}
        plan={plan}
        onTake={({ span }) => chooseTimes(span)}
      />
      <TimesSection
        ruled
        span={plan}
        zone={car.timezone}
        onChange={isPreview ? null : trip.changeTimes}
      >
        {car.deliveryEnabled && (
          <DeliveryChoice car={car} delivery={trip.delivery} />
        )}
      </TimesSection>
      <PriceSection car={car} quote={trip.quote} start={plan.start} />
      <AboutCar car={car} />
      {/* New times bring the calendar to their own month and day. */}
      <AvailabilitySection
        key={plan.start}
        car={car}
        span={plan}
        onChange={chooseTimes}
      />
      <WhereSection lat={car.lat} lng={car.lng} />
      {!isOwn && (
        <Button
          kind="quiet"
          small
          icon="flag-outline"
          label={t('car.report')}
          onPress={() =>
            navigation.navigate('Report', { kind: 'listing', id: car.id })
          }
        />
      )}
    </PhotoPage>
  );
}

export function CarScreen({ route }: ScreenProps<'Car'>) {
  const { t } = useTranslation('booking');
  const { vehicleId, preview, delivered } = route.params;
  // A link can put any text in a parameter; only the editor hands over a car.
  const isPreview = preview?.id !== undefined;
  const source = useCar(isPreview ? null : vehicleId);
  const data = source.data?.status === 'deleted' ? null : source.data;
  return isPreview ? (
    <CarPage car={preview} isPreview />
  ) : (
    <LoadedPage title={t('car.title')} source={{ ...source, data }}>
      {car => <CarPage key={car.id} car={car} delivered={delivered === true} />}
    </LoadedPage>
  );
}
