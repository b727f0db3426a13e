import { useTranslation } from 'react-i18next';
import { carName } from '@domain/format';
import type { Vehicle } from '@domain/records/cars';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { Toggle } from '../Toggle/Toggle';

/** Pauses or resumes a car. It shows only what the server has confirmed. */
export function CarStatusToggle({ car }: { car: Vehicle }) {
  const { t } = useTranslation('listing');
  const format = useFormat();
  const setStatus = useAction('listing.setStatus');

  async function change(isActive: boolean) {
    const status = isActive ? 'active' : 'paused';
    const outcome = await setStatus.run({ vehicleIds: [car.id], status });
    if (outcome.ok) {
      toast(t(`status.now.${status}`, { count: 1 }));
    } else {
      toast(format.refusal(outcome.refusal), 'error');
    }
  }

  return (
    <Toggle
      label={t('status.toggle', { car: carName(car) })}
      value={car.status === 'active'}
      disabled={setStatus.busy}
      onChange={change}
    />
  );
}
