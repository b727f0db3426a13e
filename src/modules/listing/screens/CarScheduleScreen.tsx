import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@domain/records/cars';
import type { Day } from '@domain/zones';
import { RuledCard } from '@/components/Card/Card';
import { HostCarRow } from '@/components/HostCar/HostCarRow';
import { Loaded } from '@/components/Loaded/Loaded';
import { PlainPage } from '@/components/Page/PlainPage';
import type { ScreenProps } from '@/navigation/routes';
import { ScheduleEditor } from '../components/ScheduleEditor';
import { useOwnCar } from '../hooks/useOwnCar';
import { usePublishedCalendar } from '../hooks/usePublishedCalendar';

function CarSchedule({ car, day }: { car: Vehicle; day?: Day }) {
  return (
    <>
      <RuledCard>
        <HostCarRow car={car} />
      </RuledCard>
      <ScheduleEditor
        loud
        calendar={usePublishedCalendar(car)}
        firstDay={day}
      />
    </>
  );
}

export function CarScheduleScreen({ route }: ScreenProps<'CarSchedule'>) {
  const { t } = useTranslation('listing');
  const { vehicleId, day } = route.params;
  return (
    <PlainPage title={t('schedule.title')}>
      <Loaded source={useOwnCar(vehicleId)}>
        {car => <CarSchedule car={car} day={day} />}
      </Loaded>
    </PlainPage>
  );
}
