import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { carName } from '@domain/format';
import type { Vehicle } from '@domain/records/cars';
import type { Review } from '@domain/records/messages';
import { Badge } from '@/components/Badge/Badge';
import { CarStatusBadge } from '@/components/HostCar/CarStatusBadge';
import { Column, Row } from '@/components/Layout/Layout';
import { ListRow } from '@/components/ListRow/ListRow';
import { PublicPhoto } from '@/components/Photo/Photo';
import { Stars } from '@/components/Rating/Rating';
import { Text } from '@/components/Text/Text';
import { usePerson } from '@/hooks/usePerson';
import { useRecord } from '@/hooks/useRecords';
import { radius } from '@/theme/metrics';
import { DeskButton } from './DeskButton';

type CarProps = { item: Vehicle; children?: ReactNode };

export function ModeratedCar({ item: car, children }: CarProps) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { id: vehicleId, hidden, status } = car;
  const row = {
    leading: <PublicPhoto photoUrl={car.photoUrls[0]} style={styles.photo} />,
    title: carName(car),
  };
  return status === 'deleted' ? (
    <ListRow {...row} detail={t('trip.carDeleted')} />
  ) : (
    <Column gap={6} style={styles.car}>
      <ListRow
        {...row}
        detail={String(car.year)}
        onPress={() => navigation.navigate('Car', { vehicleId })}
      />
      {children}
      <Row wrap justify="space-between">
        <CarStatusBadge car={car} />
        <DeskButton
          small
          kind={hidden ? 'outline' : 'danger'}
          action={hidden ? 'restoreListing' : 'hideListing'}
          input={{ vehicleId }}
        />
      </Row>
    </Column>
  );
}

const visibilityTones = {
  sealed: 'done',
  public: 'good',
  hidden: 'stopped',
} as const;

export function ModeratedReview({ item: review }: { item: Review }) {
  const { t } = useTranslation('support');
  const { id: reviewId, authorId, stars, comment, visibility } = review;
  const isHidden = visibility === 'hidden';
  return (
    <Column gap={8} style={styles.review}>
      <Row wrap>
        <Text variant="row">{usePerson(authorId).name}</Text>
        <Stars count={stars} />
      </Row>
      {!!comment && <Text selectable>{comment}</Text>}
      <Row wrap justify="space-between">
        <Badge
          tone={visibilityTones[visibility]}
          label={t(`visibility.${visibility}`)}
        />
        {visibility !== 'sealed' && (
          <DeskButton
            small
            kind={isHidden ? 'outline' : 'danger'}
            action={isHidden ? 'restoreReview' : 'hideReview'}
            input={{ reviewId }}
          />
        )}
      </Row>
    </Column>
  );
}

export function SuspendButton({ userId }: { userId: string }) {
  const user = useRecord('users', userId).data;
  return (
    user && (
      <DeskButton
        small
        kind={user.suspended ? 'outline' : 'danger'}
        action={user.suspended ? 'reinstateUser' : 'suspendUser'}
        input={{ userId }}
        name={user.displayName}
      />
    )
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 48, borderRadius: radius.field },
  car: { paddingBottom: 14 },
  review: { paddingVertical: 14 },
});
