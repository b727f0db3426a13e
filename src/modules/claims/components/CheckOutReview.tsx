import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deadlines } from '@domain/booking/deadlines';
import type { Booking, Party } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { ConfirmButton } from '@/components/Sheet/ConfirmButton';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSituation } from '@/hooks/useSituation';

/** Until when a damage or fuel claim can still come. */
export function ReviewWindow({
  booking,
  party,
}: {
  booking: Booking;
  party: Party;
}) {
  const { t } = useTranslation('claims');
  const time = useFormat().time(deadlines.claim(booking), booking.timezone);
  return booking.awaitsHostReview ? (
    <Callout
      tone={party === 'host' ? 'waiting' : 'brand'}
      icon="time-outline"
      title={t(`review.${party}.title`, { time })}
      text={t(`review.${party}.text`)}
    />
  ) : (
    <Callout
      tone="good"
      icon="checkmark-circle-outline"
      text={t('review.closed')}
    />
  );
}

type Props = { booking: Booking; hasTypeLeft: boolean };

export function ReviewButtons({ booking, hasTypeLeft }: Props) {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const { can } = useSituation(booking);
  const { run, busy, refusal } = useAction('trip.acceptCheckOut');
  const bookingId = booking.id;

  async function accept() {
    if ((await run({ bookingId })).ok) {
      toast(t('review.accepted'));
    }
  }

  if (!can('dispute')) {
    return <Callout tone="done" text={t('review.closed')} />;
  }
  return (
    <>
      {can('acceptCheckOut') && (
        <ConfirmButton
          opener={{ label: t('review.accept') }}
          title={t('review.acceptTitle')}
          text={t('review.acceptText')}
          confirm={{ label: t('review.acceptConfirm'), busy, onPress: accept }}
          refusal={refusal}
        />
      )}
      {hasTypeLeft && (
        <Button
          kind="outline"
          small
          label={t(can('acceptCheckOut') ? 'file.title' : 'review.fileAnother')}
          onPress={() => navigation.navigate('FileClaim', { bookingId })}
        />
      )}
    </>
  );
}
