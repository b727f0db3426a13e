import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  carTimesRefusal,
  quotePlan,
  timesRefusal,
} from '@domain/booking/eligibility';
import type { Vehicle } from '@domain/records/cars';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { GreenPage } from '@/components/Page/GreenPage';
import { SpanPicker } from '@/components/SpanPicker/SpanPicker';
import { ClockNotes } from '@/components/TripSpan/ClockNotes';
import { useCar } from '@/hooks/useCar';
import { useNow } from '@/hooks/useNow';
import { useSearchTimes, useSearchZone } from '@/hooks/useSearchPlan';
import type { ScreenProps } from '@/navigation/routes';
import { TotalBar } from '../components/TotalBar';

function TimesPage({ car }: { car?: Vehicle }) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const now = useNow();
  const searchZone = useSearchZone();
  const [times, chooseTimes] = useSearchTimes();
  const [span, setSpan] = useState(times);
  const zone = car?.timezone ?? searchZone;
  const refusal = car
    ? carTimesRefusal(car, span, now)
    : timesRefusal(span, now);
  const apply = {
    label: t('times.apply'),
    disabled: !!refusal,
    onPress() {
      chooseTimes(span);
      navigation.goBack();
    },
  };
  return (
    <GreenPage
      title={t('times.title')}
      footer={
        <>
          <RefusalCallout refusal={refusal} />
          {car ? (
            <TotalBar
              amount={quotePlan(car, { ...span, delivery: null }).total}
              currency={car.currency}
              caption={t(
                car.deliveryEnabled
                  ? 'times.withoutDelivery'
                  : 'times.withFees',
              )}
              action={apply}
            />
          ) : (
            <Button {...apply} />
          )}
        </>
      }
    >
      <SpanPicker span={span} zone={zone} schedule={car} onChange={setSpan} />
      <ClockNotes span={span} zone={zone} />
    </GreenPage>
  );
}

export function TripTimesScreen({ route }: ScreenProps<'TripTimes'>) {
  const { t } = useTranslation('booking');
  const vehicleId = route.params?.vehicleId;
  const source = useCar(vehicleId);
  return vehicleId ? (
    <LoadedPage title={t('times.title')} source={source}>
      {car => <TimesPage car={car} />}
    </LoadedPage>
  ) : (
    <TimesPage />
  );
}
