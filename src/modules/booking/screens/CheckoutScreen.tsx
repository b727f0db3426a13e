import { useTranslation } from 'react-i18next';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { useCar } from '@/hooks/useCar';
import { useOpenBooking } from '@/hooks/useOpenBooking';
import { useSearchTimes } from '@/hooks/useSearchPlan';
import type { ScreenProps } from '@/navigation/routes';
import type { Span } from '@domain/time';
import { CheckoutPage } from '../components/CheckoutPage';

/** Its times come from the open booking, not the search, so they never drift. */
export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation('booking');
  const { vehicleId } = route.params;
  const source = useCar(vehicleId);
  const [open] = useOpenBooking();
  const [, chooseTimes] = useSearchTimes();
  const data =
    open?.car.id === vehicleId
      ? source.data && { car: source.data, open }
      : null;

  function changeTimes({ start, end }: Span) {
    chooseTimes({ start, end });
    navigation.popTo('Car', { vehicleId });
    navigation.navigate('TripTimes', { vehicleId });
  }

  return (
    <LoadedPage title={t('checkout.title')} source={{ ...source, data }}>
      {loaded => (
        <CheckoutPage
          {...loaded}
          onChangeTimes={() => changeTimes(loaded.open.plan)}
        />
      )}
    </LoadedPage>
  );
}
