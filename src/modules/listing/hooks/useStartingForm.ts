import { useState } from 'react';
import { getCurrencies } from 'react-native-localize';
import {
  blankForm,
  copyOfForm,
  formOfCar,
  type ListingForm,
} from '@domain/listing/form';
import { isCurrency } from '@domain/money';
import type { Loadable } from '@/hooks/loadable';
import { useRecord } from '@/hooks/useRecords';
import type { Routes } from '@/navigation/routes';
import { useOwnCar } from './useOwnCar';

export type EditorSubject = NonNullable<Routes['ListingEditor']>;

/** The editor's form before any change: read once, so that it holds still. */
export function useStartingForm({
  vehicleId,
  copyOf,
}: EditorSubject): Loadable<ListingForm | null> {
  const sourceId = vehicleId ?? copyOf;
  const [form, setForm] = useState(() =>
    sourceId ? undefined : blankForm(getCurrencies().find(isCurrency) ?? 'USD'),
  );
  const car = useOwnCar(form ? undefined : sourceId);
  const secrets = useRecord('vehicleSecrets', form ? null : sourceId);
  if (!form && car.data && secrets.data) {
    const published = formOfCar(car.data, secrets.data);
    setForm(vehicleId ? published : copyOfForm(published));
  }
  return {
    ...(car.data ? secrets : car),
    data: car.data === null ? null : form,
  };
}
