import { useTranslation } from 'react-i18next';
import { range } from 'es-toolkit';
import type { Rating } from '@domain/records/people';
import { useFormat } from '@/hooks/useFormat';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function RatingSummary({ rating }: { rating: Rating }) {
  const { t } = useTranslation();
  const average = useFormat().rating(rating.ratingAvg);
  const count = rating.ratingCount;
  return count === 0 ? (
    <Text variant="metaStrong" colour="brandText">
      {t('rating.none')}
    </Text>
  ) : (
    <Row
      gap={3}
      accessible
      role="img"
      aria-label={t('rating.summary', { average, count })}
    >
      <Icon name="star" size={13} colour="amber" />
      <Text variant="metaStrong">{average}</Text>
      <Text variant="meta" colour="muted">
        ({count})
      </Text>
    </Row>
  );
}

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Row
      gap={1}
      accessible
      role="img"
      aria-label={t('rating.stars', { count })}
    >
      {range(5).map(index => (
        <Icon
          key={index}
          name={index < count ? 'star' : 'star-outline'}
          size={13}
          colour="amber"
        />
      ))}
    </Row>
  );
}
