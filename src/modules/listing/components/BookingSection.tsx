import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout/Layout';
import { Section } from '@/components/Section/Section';
import { ToggleRow } from '@/components/Toggle/Toggle';
import { useListingField } from '../hooks/useListingField';
import { ListingAmount, ListingText } from './ListingFields';

export function BookingSection() {
  const { t } = useTranslation('listing');
  const instant = useListingField('instantBook');
  const delivery = useListingField('deliveryEnabled', [
    'deliveryRadiusKm',
    'deliveryFee',
  ]);
  return (
    <Section ruled icon="flash-outline" title={t('terms.title')}>
      <ListingText
        name="minHours"
        label={t('terms.minHours')}
        inputMode="numeric"
        unit="h"
      />
      <ToggleRow
        {...instant}
        title={t('terms.instant')}
        detail={t(instant.value ? 'terms.instantOn' : 'terms.instantOff')}
      />
      <ToggleRow
        {...delivery}
        title={t('terms.delivery')}
        detail={t('terms.deliveryDetail')}
      />
      {delivery.value && (
        <Row gap={12} align="flex-start">
          <ListingText
            grow
            name="deliveryRadiusKm"
            label={t('terms.radius')}
            hint={t('terms.radiusHint')}
            inputMode="decimal"
            unit="km"
          />
          <ListingAmount
            grow
            name="deliveryFee"
            label={t('terms.fee')}
            hint={t('terms.feeHint')}
          />
        </Row>
      )}
    </Section>
  );
}
