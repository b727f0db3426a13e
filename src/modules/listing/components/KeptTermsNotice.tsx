import { createContext, useContext } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isEqual } from 'es-toolkit';
import type { ListingForm } from '@domain/listing/form';
import type { Vehicle } from '@domain/records/cars';
import { Callout } from '@/components/Callout/Callout';

export const PublishedListing = createContext<{
  car: Vehicle;
  form: ListingForm;
} | null>(null);

type Props = { name: 'place' | 'plate' | 'accessMethod' };

/** Warns that trips already booked keep what this field said before. */
export function KeptTermsNotice({ name }: Props) {
  const { t } = useTranslation('listing');
  const published = useContext(PublishedListing);
  const value = useWatch<ListingForm>({ name });
  const isChanged = published && !isEqual(value, published.form[name]);
  const count = isChanged ? published.car.booked.length : 0;
  return (
    count > 0 && (
      <Callout
        tone="waiting"
        icon="warning-outline"
        title={t('kept.title', { count })}
        text={t(`kept.${name}`)}
      />
    )
  );
}
