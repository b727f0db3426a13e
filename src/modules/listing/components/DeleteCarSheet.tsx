import { useTranslation } from 'react-i18next';
import { carName } from '@domain/format';
import type { Vehicle } from '@domain/records/cars';
import { RefusalCallout } from '@/components/Callout/Callout';
import { CarStatusToggle } from '@/components/HostCar/CarStatusToggle';
import { ListRow } from '@/components/ListRow/ListRow';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { Sheet } from '@/components/Sheet/Sheet';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';

type Props = { car: Vehicle; onDeleted(): void; onClose(): void };

export function DeleteCarSheet({ car, onDeleted, onClose }: Props) {
  const { t } = useTranslation('listing');
  const { run, busy, refusal } = useAction('listing.delete');

  async function confirm() {
    if ((await run({ vehicleId: car.id })).ok) {
      toast(t('remove.done'));
      onDeleted();
    }
  }

  return car.booked.length > 0 ? (
    <Sheet title={t('remove.notYet')} onClose={onClose}>
      <RefusalCallout refusal={{ code: 'carHasTrips' }} />
      <ListRow
        title={t('manage.listed')}
        aside={<CarStatusToggle car={car} />}
      />
    </Sheet>
  ) : (
    <ConfirmSheet
      title={t('remove.title', { car: carName(car) })}
      text={t('remove.text')}
      refusal={refusal}
      confirm={{
        kind: 'danger',
        label: t('remove.confirm'),
        busy,
        onPress: confirm,
      }}
      onClose={onClose}
    />
  );
}
