import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { xor } from 'es-toolkit';
import { limits } from '@domain/limits';
import { rulesIn } from '@domain/listing/form';
import { Chip } from '@/components/Chip/Chip';
import { Row } from '@/components/Layout/Layout';
import { Section } from '@/components/Section/Section';
import { useListingField } from '../hooks/useListingField';
import { ListingText } from './ListingFields';

const commonRules = ['smoking', 'pets', 'fuel', 'offRoad'] as const;

export function AboutSection() {
  const { t } = useTranslation('listing');
  const { value, onChange } = useListingField('houseRules');
  const rules = rulesIn(value);
  return (
    <Section ruled icon="reader-outline" title={t('about.title')}>
      <ListingText
        name="description"
        label={t('about.description')}
        placeholder={t('about.descriptionExample')}
        multiline
      />
      <ListingText
        name="houseRules"
        label={t('about.rules')}
        hint={t('about.rulesHint', { most: limits.houseRules })}
        multiline
      />
      <Row wrap style={styles.chips}>
        {commonRules
          .map(name => t(`about.common.${name}`))
          .map(rule => (
            <Chip
              key={rule}
              label={rule}
              icon={rules.includes(rule) ? 'checkmark' : 'add'}
              chosen={rules.includes(rule)}
              onPress={() => onChange(xor(rules, [rule]).join('\n'))}
            />
          ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 2 } });
