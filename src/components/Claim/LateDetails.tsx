import { useTranslation } from 'react-i18next';
import { policy } from '@domain/policy';
import type { Booking } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

/** The times and the rate that a late charge is worked out from. */
export function LateDetails({ booking }: { booking: Booking }) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const { end, completedAt, timezone, lateHours, lateHoursCarried } = booking;
  const rate = format.number(policy.lateRatePercent / 100);
  const lines = [
    ['due', format.time(end, timezone, 'shortMoment')],
    ['back', completedAt && format.time(completedAt, timezone, 'shortMoment')],
    ['hours', lateHours],
    ['carried', lateHoursCarried],
    ['rate', `${rate} × ${format.money(booking.priceHour, booking.currency)}`],
  ] as const;
  return (
    <Column gap={8}>
      {lines
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <Row key={name} gap={12} align="flex-start" justify="space-between">
            <Text colour="muted">{t(`late.${name}`)}</Text>
            <Text variant="row">{value}</Text>
          </Row>
        ))}
    </Column>
  );
}
