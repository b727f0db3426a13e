import { useEffect } from 'react';
import {
  toTyped,
  type OdometerUnit,
  type TypedReadings,
} from '@domain/readings';
import type { Readings } from '@domain/records/cars';
import { typedReadingsSchema } from '@domain/schemas/readings';
import { useDraft } from '@/hooks/useDraft';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
import type { Draft } from '@/store/drafts';
import { readingsDraftKey, type HandoverStep } from '@/store/inspections';

const lastUnit: Draft<OdometerUnit | null> = {
  key: 'odometerUnit',
  initial: null,
};

export type ReadingsForm = ReturnType<typeof useReadingsForm>;

/** Odometer and fuel, starting from what was typed before or else what is known. */
export function useReadingsForm(
  bookingId: string,
  step: HandoverStep,
  known: Readings | null,
) {
  const { usesMiles } = useFormat();
  const [usualUnit, rememberUnit] = useDraft(lastUnit);
  const form = useDraftForm<TypedReadings, Readings>(
    typedReadingsSchema(known?.odometerKm),
    {
      key: readingsDraftKey(bookingId, step),
      initial: toTyped(known, usualUnit ?? (usesMiles ? 'mi' : 'km')),
    },
  );
  const { getValues, setValue } = form;
  const { odometerKm, fuelPct } = known ?? {};

  // The car's last readings may arrive after the form has opened.
  useEffect(() => {
    if (odometerKm !== undefined && fuelPct !== undefined) {
      const offered = toTyped({ odometerKm, fuelPct }, getValues('unit'));
      (['odometer', 'level'] as const)
        .filter(name => !getValues(name))
        .forEach(name => setValue(name, offered[name]));
    }
  }, [fuelPct, getValues, odometerKm, setValue]);

  /** A prefilled number is converted; a typed one is what the dashboard shows. */
  function changeUnit(unit: OdometerUnit) {
    if (getValues('odometer') === toTyped(known, getValues('unit')).odometer) {
      setValue('odometer', toTyped(known, unit).odometer);
    }
    setValue('unit', unit);
    rememberUnit(unit);
  }

  return { form, known, changeUnit };
}
