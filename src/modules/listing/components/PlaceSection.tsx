import zoneAt from '@photostructure/tz-lookup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/geo';
import { AddressSheet } from '@/components/AddressPicker/AddressSheet';
import { OpenerField } from '@/components/Field/SelectField';
import { Section } from '@/components/Section/Section';
import { useListingField } from '../hooks/useListingField';
import { KeptTermsNotice } from './KeptTermsNotice';
import { FieldSpot } from './ListingFields';

const zoneCity = ({ lat, lng }: Point) =>
  zoneAt(lat, lng).replace(/.*\//, '').replace(/_/g, ' ');

export function PlaceSection({ onPinned }: { onPinned(at: Point): unknown }) {
  const { t } = useTranslation('listing');
  const { value: place, onChange, error } = useListingField('place');
  const [isOpen, setOpen] = useState(false);
  const zoneNote = place ? t('place.zone', { city: zoneCity(place) }) : '';
  return (
    <Section ruled icon="location-outline" title={t('place.title')}>
      <FieldSpot name="place">
        <OpenerField
          icon="map-outline"
          label={t('place.address')}
          hint={`${t('place.privacy')} ${zoneNote}`}
          error={error}
          shown={place?.address}
          onPress={() => setOpen(true)}
        />
      </FieldSpot>
      <KeptTermsNotice name="place" />
      {isOpen && (
        <AddressSheet
          title={t('place.title')}
          initial={place}
          onClose={() => setOpen(false)}
          onDone={pinned => {
            setOpen(false);
            onChange(pinned);
            onPinned(pinned);
          }}
        />
      )}
    </Section>
  );
}
