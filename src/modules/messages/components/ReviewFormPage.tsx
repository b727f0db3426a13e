import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deadlines } from '@domain/booking/deadlines';
import { carName } from '@domain/format';
import type { Booking, Party } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Callout, RefusalCallout } from '@/components/Callout/Callout';
import { FormTextField } from '@/components/Field/TextField';
import { Column } from '@/components/Layout/Layout';
import { PlainPage } from '@/components/Page/PlainPage';
import { Avatar } from '@/components/Person/Avatar';
import { PublicPhoto } from '@/components/Photo/Photo';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePerson } from '@/hooks/usePerson';
import { radius } from '@/theme/metrics';
import { useReviewForm } from '../hooks/useReviewForm';
import { StarPicker } from './StarPicker';

type Props = { booking: Booking; side: Party };

function Subject({ booking, side }: Props) {
  const { t } = useTranslation('messages');
  const { profile, name } = usePerson(
    side === 'host' ? booking.renterId : null,
  );
  return (
    <Column align="center">
      {side === 'host' ? (
        <Avatar person={profile} size={88} />
      ) : (
        <PublicPhoto photoUrl={booking.car.photoUrl} style={styles.car} />
      )}
      <Text role="heading" variant="section" centred>
        {t(`review.question.${side}`, { name, car: carName(booking.car) })}
      </Text>
    </Column>
  );
}

export function ReviewFormPage({ booking, side }: Props) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const time = useFormat().time(deadlines.review(booking), booking.timezone);
  const { control, busy, refusal, send } = useReviewForm(booking, side);
  const stars = useController({ control, name: 'stars' });
  return (
    <PlainPage
      title={t('review.title')}
      footer={
        <>
          <RefusalCallout refusal={refusal} />
          <Column gap={2}>
            <Button label={t('review.send')} busy={busy} onPress={send} />
            <Button
              kind="quiet"
              small
              label={t('review.notNow')}
              onPress={navigation.goBack}
            />
          </Column>
        </>
      }
    >
      <Column gap={8}>
        <Subject booking={booking} side={side} />
        <StarPicker
          value={stars.field.value}
          error={stars.fieldState.error?.message}
          onChange={stars.field.onChange}
        />
      </Column>
      <FormTextField
        control={control}
        name="comment"
        label={t('review.comment')}
        placeholder={t(`review.placeholder.${side}`)}
        multiline
      />
      <Callout icon="eye-off-outline" text={t('review.blind', { time })} />
    </PlainPage>
  );
}

const styles = StyleSheet.create({
  car: { width: 150, height: 96, borderRadius: radius.large },
});
