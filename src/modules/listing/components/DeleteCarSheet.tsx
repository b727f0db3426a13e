import { useTranslation } from 'react-i18next';
import { carName } from '@domain/format';
import type { Vehicle } from '@domain/records/cars';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { Sheet } from '@/components/Sheet/Sheet';
import { Text } from '@/components/Text/Text';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';

type Props = { car: Vehicle; onClose(): void };

function PauseInstead({ car, onClose }: Props) {
  const { t } = useTranslation('listing');
  const { run, busy, refusal } = useAction('listing.setStatus');
  const isActive = car.status === 'active';
  async function pause() {
    if ((await run({ vehicleIds: [car.id], status: 'paused' })).ok) {
      onClose();
      toast(t('status.now.paused', { count: 1 }));
    }
  }
  const footer = isActive && (
    <>
      <RefusalCallout refusal={refusal} />
      <Button label={t('remove.pause')} busy={busy} onPress={pause} />
    </>
  );
  return (
    <Sheet title={t('remove.notYet')} footer={footer} onClose={onClose}>
      <Text colour="muted">
        {t(isActive ? 'refusals.carHasTrips' : 'remove.afterTrips')}
      </Text>
    </Sheet>
  );
}

export function DeleteCarSheet({
  car,
  onDeleted,
  onClose,
}: Props & { onDeleted(): void }) {
  const { t } = useTranslation('listing');
  const { run, busy, refusal } = useAction('listing.delete');
  async function confirm() {
    if ((await run({ vehicleId: car.id })).ok) {
      toast(t('remove.done'));
      onDeleted();
    }
  }
  return car.booked.length > 0 ? (
    <PauseInstead car={car} onClose={onClose} />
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
