import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/Button/Tappable';
import { FieldError } from '@/components/Field/FieldFrame';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';

const verdicts = ['bad', 'poor', 'fine', 'good', 'great'] as const;

type Props = { value: number; error?: string; onChange(stars: number): void };

export function StarPicker({ value, error, onChange }: Props) {
  const { t } = useTranslation(['messages', 'common']);
  const verdict = verdicts[value - 1];
  return (
    <Column gap={4} align="center">
      <Row gap={2} role="radiogroup" aria-label={t('review.rating')}>
        {verdicts.map((name, index) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={t('common:rating.stars', { count: index + 1 })}
            aria-checked={name === verdict}
            onPress={() => onChange(index + 1)}
            style={styles.star}
          >
            <Icon
              name={index < value ? 'star' : 'star-outline'}
              size={40}
              colour={index < value ? 'amber' : 'muted'}
            />
          </Tappable>
        ))}
      </Row>
      <FieldError error={error} />
      {!error && (
        <Text variant="row" colour={verdict ? 'text' : 'muted'}>
          {t(`review.verdicts.${verdict ?? 'none'}`)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { width: 52, height: 52, alignItems: 'center' },
});
