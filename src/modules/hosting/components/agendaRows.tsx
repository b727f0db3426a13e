import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deadlines } from '@domain/booking/deadlines';
import { carName } from '@domain/format';
import type { Handover } from '@domain/hostAgenda';
import { policy } from '@domain/policy';
import type { Booking } from '@domain/records/trips';
import { ListRow } from '@/components/ListRow/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { usePerson } from '@/hooks/usePerson';

export function OverdueRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  const { time } = useFormat();
  const { end, timezone, overdueReported } = booking;
  return (
    <ListRow
      icon="alarm-outline"
      tone="stopped"
      title={t('needs.overdue', { car: carName(booking.car) })}
      detail={t(`needs.${overdueReported ? 'withSupport' : 'supportAt'}`, {
        due: time(end, timezone, 'shortMoment'),
        time: time(end + policy.overdueToSupportAfter, timezone, 'shortMoment'),
      })}
      onPress={() => navigation.navigate('Trip', { bookingId: booking.id })}
    />
  );
}

export function CheckOutRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  const left = useFormat().duration(deadlines.claim(booking) - useNow());
  return (
    <ListRow
      icon="images-outline"
      tone="waiting"
      title={t('needs.review', { car: carName(booking.car) })}
      detail={t('needs.reviewLeft', { left })}
      onPress={() => navigation.navigate('Evidence', { bookingId: booking.id })}
    />
  );
}

const handoverLooks = {
  pickUp: { icon: 'key-outline', tone: 'brand' },
  delivery: { icon: 'navigate-outline', tone: 'brand' },
  dueBack: { icon: 'return-down-back-outline', tone: 'waiting' },
} as const;

export function HandoverRow({ booking, edge }: Handover) {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  const { name } = usePerson(booking.renterId, { keep: true });
  const start = booking.delivery ? 'delivery' : 'pickUp';
  const kind = edge === 'start' ? start : 'dueBack';
  const what = t(`handovers.${kind}`, { name, car: carName(booking.car) });
  return (
    <ListRow
      {...handoverLooks[kind]}
      title={useFormat().time(booking[edge], booking.timezone)}
      detail={[what, booking.delivery?.address].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Trip', { bookingId: booking.id })}
    />
  );
}
