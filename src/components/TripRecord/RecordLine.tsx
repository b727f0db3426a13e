import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TripEvent, TripEventKind } from '@domain/records/tripEvents';
import type { Booking } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/theme';
import { IconCircle, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

type Look = { name: IconName; tone: Tone };

const good: Look = { name: 'checkmark', tone: 'good' };
const stopped: Look = { name: 'close', tone: 'stopped' };
const trouble: Look = { name: 'alert', tone: 'waiting' };
const time: Look = { name: 'time-outline', tone: 'waiting' };
const money: Look = { name: 'card-outline', tone: 'done' };
const claim: Look = { name: 'document-text-outline', tone: 'waiting' };
const inspection: Look = { name: 'camera-outline', tone: 'underWay' };

const looks: Record<TripEventKind, Look> = {
  requested: time,
  booked: good,
  accept: good,
  decline: stopped,
  lapse: stopped,
  withdraw: stopped,
  leaveFree: stopped,
  cancel: stopped,
  cancelAsHost: stopped,
  cancelAsSupport: stopped,
  failPayment: stopped,
  warnCarLate: time,
  carBack: good,
  closeWithoutCar: stopped,
  noShow: stopped,
  checkIn: inspection,
  correctReadings: inspection,
  reportLockedOut: trouble,
  gotIn: good,
  settleLockout: good,
  extend: { name: 'add', tone: 'good' },
  startLateHour: time,
  reportOverdue: trouble,
  checkOut: inspection,
  endAsSupport: stopped,
  acceptCheckOut: good,
  endDispute: good,
  refundAsSupport: money,
  claimFiled: claim,
  lateChargeDue: time,
  claimAccepted: claim,
  claimContested: claim,
  claimUnanswered: claim,
  claimWithdrawn: claim,
  claimWaived: claim,
  claimUpheld: claim,
  claimRejected: claim,
  claimCardDeclined: trouble,
  claimUncollected: stopped,
  hold: money,
  capture: money,
  release: money,
  refund: money,
  lock_confirmed: { name: 'lock-closed-outline', tone: 'brand' },
  lock_refused: trouble,
  lock_timedOut: trouble,
  unlock_confirmed: { name: 'lock-open-outline', tone: 'brand' },
  unlock_refused: trouble,
  unlock_timedOut: trouble,
};

const readingsFields: Partial<
  Record<TripEventKind, 'checkIn' | 'correction' | 'checkOut'>
> = { checkIn: 'checkIn', correctReadings: 'correction', checkOut: 'checkOut' };

type Props = { booking: Booking; event: TripEvent; isLast: boolean };

export function RecordLine({ booking, event, isLast }: Props) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const styles = useStyles();
  const field = readingsFields[event.kind];
  const readings = field && booking[field];
  return (
    <Row role="listitem" gap={12} align="stretch">
      <Column gap={0} align="center">
        <IconCircle size={32} {...looks[event.kind]} />
        {!isLast && <View style={styles.thread} />}
      </Column>
      <Column gap={2} grow style={!isLast && styles.spaced}>
        <Row align="flex-start">
          <Text variant="row" grow>
            {t(`events.${event.kind}`)}
          </Text>
          {event.amount !== null && (
            <Text variant="row">
              {format.money(event.amount, booking.currency)}
            </Text>
          )}
        </Row>
        <Text variant="meta" colour="muted">
          {format.time(event.at, booking.timezone)} ·{' '}
          {t(`actors.${event.actor}`)}
        </Text>
        {readings && (
          <Text variant="meta" colour="muted">
            {t('readings', {
              odometer: format.distance(readings.odometerKm),
              level: readings.fuelPct,
            })}
          </Text>
        )}
        {!!event.note && <Text>{event.note}</Text>}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  thread: { flex: 1, width: 2, backgroundColor: palette.line },
  spaced: { paddingBottom: 16 },
}));
