import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lateChargeAt } from '@domain/booking/sums';
import type { Booking } from '@domain/records/trips';
import { DAY, SECOND } from '@domain/time';
import { Badge } from '@/components/Badge/Badge';
import { Column } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

/** Hours, minutes and seconds, leaving out whole days. */
const asClock = (length: number) =>
  new Date(length).toISOString().slice(11, 19);

export function Countdown({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['handover', 'common']);
  const format = useFormat();
  const now = useNow(SECOND);
  const state = now > booking.end ? 'overdue' : 'inTime';
  const length = Math.abs(booking.end - now);
  const days = Math.floor(length / DAY);
  const charge = lateChargeAt(booking, now);
  const label = t(`clock.${state}.label`);
  return (
    <Column gap={8} align="center">
      <Column
        gap={0}
        align="center"
        accessible
        role="timer"
        aria-label={`${label}: ${format.duration(length)}`}
      >
        <Text variant="capital" colour="onBrandMuted">
          {label}
        </Text>
        {days > 0 && (
          <Text variant="display" colour="onBrand">
            {t('common:units.days', { count: days })}
          </Text>
        )}
        <Text
          variant="code"
          colour="onBrand"
          style={styles.clock}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {asClock(length)}
        </Text>
      </Column>
      <Text colour="onBrandMuted" centred>
        {t(`clock.${state}.due`, {
          time: format.time(booking.end, booking.timezone),
        })}
      </Text>
      {charge && (
        <Badge
          tone="waiting"
          icon="alarm-outline"
          label={t('clock.charge', {
            amount: format.money(charge.amount, booking.currency),
          })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ clock: { fontSize: 48, lineHeight: 56 } });
