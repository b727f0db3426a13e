import { useTranslation } from 'react-i18next';
import { radiusRefusal } from '@domain/booking/eligibility';
import type { Point } from '@domain/geo';
import type { Vehicle } from '@domain/records/cars';
import { AddressSheet } from '@/components/AddressPicker/AddressSheet';
import { Button } from '@/components/Button/Button';
import { ChoiceCard } from '@/components/Card/ChoiceCard';
import { Column } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Delivery } from '../hooks/useDelivery';

export function DeliveryChoice({
  car,
  delivery,
}: {
  car: Vehicle;
  delivery: Delivery;
}) {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const { chosen, place } = delivery;
  const fee = (amount: number) => (
    <Text variant="row" colour="brandText">
      {amount > 0 ? format.money(amount, car.currency) : t('delivery.free')}
    </Text>
  );
  function problemAt(point: Point) {
    const refusal = radiusRefusal(car, point);
    return refusal && format.refusal(refusal);
  }
  return (
    <Column gap={4}>
      <Column gap={10} role="radiogroup" aria-label={t('delivery.title')}>
        <ChoiceCard
          icon="walk-outline"
          title={t('delivery.collect')}
          detail={t('delivery.collectHint')}
          aside={fee(0)}
          chosen={!chosen}
          onPress={delivery.decline}
        />
        <ChoiceCard
          icon="navigate-outline"
          title={t('delivery.bring')}
          detail={
            place?.address ??
            t('delivery.terms', {
              distance: format.distance(car.deliveryRadiusKm),
            })
          }
          aside={fee(car.deliveryFee)}
          chosen={chosen}
          onPress={delivery.choose}
        />
      </Column>
      {place && (
        <Button
          kind="quiet"
          small
          label={t('delivery.change')}
          onPress={delivery.ask}
        />
      )}
      {delivery.asking && (
        <AddressSheet
          title={t('delivery.address')}
          initial={delivery.usable}
          around={{
            centre: { lat: car.lat, lng: car.lng },
            radiusKm: car.deliveryRadiusKm,
          }}
          problemAt={problemAt}
          onDone={delivery.setPlace}
          onClose={delivery.stopAsking}
        />
      )}
    </Column>
  );
}
