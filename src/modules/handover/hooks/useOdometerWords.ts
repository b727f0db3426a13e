import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fromKm } from '@domain/readings';
import { useFormat } from '@/hooks/useFormat';
import type { ReadingsForm } from './useReadingsForm';

/** Words a distance in the unit that the form is set to. */
export function useOdometerWords({ form: { control } }: ReadingsForm) {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useWatch({ control, name: 'unit' });
  const inUnit = (km: number) =>
    t(unit === 'mi' ? 'units.miles' : 'units.km', {
      amount: format.number(fromKm(km, unit)),
    });
  return { unit, inUnit };
}
