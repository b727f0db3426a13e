import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { memoize } from 'es-toolkit';
import { licenceCountries } from '@domain/schemas/account';
import { SelectField } from '@/components/Field/SelectField';
import { countryAliases, countryName } from '@/helpers/countryName';
import { useFormat } from '@/hooks/useFormat';
import type { LicenceControl } from '../hooks/useLicenceForm';

const countriesIn = memoize((locale: string) => {
  const alphabet = new Intl.Collator(locale);
  return licenceCountries
    .flatMap(value => {
      const label = countryName(value, locale);
      return label ? { value, label, otherNames: countryAliases(value) } : [];
    })
    .sort((a, b) => alphabet.compare(a.label, b.label));
});

export function CountryField({ control }: { control: LicenceControl }) {
  const { t } = useTranslation('account');
  const { field, fieldState } = useController({ control, name: 'country' });
  return (
    <SelectField
      label={t('licence.country')}
      options={countriesIn(useFormat().locale)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
