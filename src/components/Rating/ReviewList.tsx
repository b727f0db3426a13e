import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { withoutOffence } from '@domain/offence/filter';
import type { Query } from '@domain/queries/query';
import type { Review } from '@domain/records/messages';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { usePerson } from '@/hooks/usePerson';
import { usePagedList } from '@/hooks/useRecords';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Loaded } from '../Loaded/Loaded';
import { ShowMore } from '../Loaded/ShowMore';
import { Avatar } from '../Person/Avatar';
import { Text } from '../Text/Text';
import { Stars } from './Rating';

export function ReviewItem({ review }: { review: Review }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { profile, name } = usePerson(review.authorId);
  const isOwn = useMe().id === review.authorId;
  return (
    <Column gap={6}>
      <Row gap={10}>
        <Avatar person={profile} size={36} />
        <Column gap={2} grow>
          <Text variant="row">{name}</Text>
          <Row wrap>
            <Stars count={review.stars} />
            <Text variant="meta" colour="muted">
              {format.time(review.createdAt, 'UTC', 'month')}
            </Text>
          </Row>
        </Column>
        {!isOwn && (
          <IconButton
            icon="flag-outline"
            colour="muted"
            label={t('rating.report')}
            onPress={() =>
              navigation.navigate('Report', { kind: 'review', id: review.id })
            }
          />
        )}
      </Row>
      {!!review.comment && <Text>{withoutOffence(review.comment)}</Text>}
    </Column>
  );
}

/** Public reviews, newest first, a few at a time. */
export function ReviewList({
  queryOf,
}: {
  queryOf(limit: number): Query<'reviews'>;
}) {
  const { t } = useTranslation();
  const { blockedIds } = useMe();
  const list = usePagedList(queryOf, { first: 4 });
  return (
    <Loaded source={list}>
      {reviews => (
        <Column gap={16}>
          {reviews.length === 0 && (
            <Text colour="muted">{t('rating.noReviews')}</Text>
          )}
          {reviews
            .filter(review => !blockedIds.includes(review.authorId))
            .map(review => (
              <ReviewItem key={review.id} review={review} />
            ))}
          <ShowMore list={list} />
        </Column>
      )}
    </Loaded>
  );
}
