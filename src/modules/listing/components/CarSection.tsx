import { useTranslation } from 'react-i18next';
import { fuels, transmissions, vehicleTypes } from '@domain/records/cars';
import { MOST_SEATS } from '@domain/schemas/listing';
import { ChipField } from '@/components/Chip/ChipField';
import { Row } from '@/components/Layout/Layout';
import { Section } from '@/components/Section/Section';
import { Stepper } from '@/components/Stepper/Stepper';
import { useListingField } from '../hooks/useListingField';
import { KeptTermsNotice } from './KeptTermsNotice';
import { ListingText } from './ListingFields';

export function CarSection() {
  const { t } = useTranslation(['listing', 'common']);
  return (
    <Section ruled icon="car-sport-outline" title={t('car.title')}>
      <Row gap={12} align="flex-start">
        {(['make', 'model'] as const).map(name => (
          <ListingText
            key={name}
            grow
            name={name}
            label={t(`car.${name}`)}
            autoCapitalize="words"
            autoCorrect={false}
          />
        ))}
      </Row>
      <Row gap={12} align="flex-start">
        <ListingText
          grow
          name="year"
          label={t('car.year')}
          inputMode="numeric"
        />
        <ListingText
          grow
          name="plate"
          label={t('car.plate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Row>
      <KeptTermsNotice name="plate" />
      <ChipField
        {...useListingField('type')}
        label={t('car.type')}
        options={vehicleTypes.map(value => ({
          value,
          label: t(`common:types.${value}`),
        }))}
      />
      <ChipField
        {...useListingField('fuel')}
        label={t('car.fuel')}
        options={fuels.map(value => ({
          value,
          label: t(`common:fuels.${value}`),
        }))}
      />
      <ChipField
        {...useListingField('transmission')}
        label={t('car.transmission')}
        options={transmissions.map(value => ({
          value,
          label: t(`common:transmissions.${value}`),
        }))}
      />
      <Stepper
        {...useListingField('seats')}
        label={t('car.seats')}
        least={1}
        most={MOST_SEATS}
      />
    </Section>
  );
}
