import { useTranslation } from 'react-i18next';
import { accessMethods } from '@domain/records/cars';
import { ChoiceCard } from '@/components/Card/ChoiceCard';
import { Column } from '@/components/Layout/Layout';
import { Section } from '@/components/Section/Section';
import { useListingField } from '../hooks/useListingField';
import { KeptTermsNotice } from './KeptTermsNotice';
import { ListingText } from './ListingFields';

const icons = {
  connected: 'phone-portrait-outline',
  lockbox: 'keypad-outline',
} as const;

export function AccessSection() {
  const { t } = useTranslation(['listing', 'common']);
  const { value: method, onChange } = useListingField('accessMethod', [
    'pairingCode',
    'lockboxCode',
  ]);
  const isPaired = useListingField('isPaired').value;
  const code = method === 'connected' ? 'pairingCode' : 'lockboxCode';
  const hint = method === 'connected' && isPaired ? 'paired' : code;
  return (
    <Section ruled icon="key-outline" title={t('access.title')}>
      <Column gap={10} role="radiogroup" aria-label={t('access.title')}>
        {accessMethods.map(each => (
          <ChoiceCard
            key={each}
            icon={icons[each]}
            title={t(`common:access.${each}`)}
            detail={t(`access.${each}`)}
            chosen={each === method}
            onPress={() => onChange(each)}
          />
        ))}
      </Column>
      <KeptTermsNotice name="accessMethod" />
      <ListingText
        key={code}
        name={code}
        label={t(`access.${code}`)}
        hint={t(`access.hints.${hint}`)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Section>
  );
}
