import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import type { Span } from '@domain/time';
import { clockChange, zoneOffset } from '@domain/zones';
import { useFormat } from '@/hooks/useFormat';
import { Callout } from '../Callout/Callout';
import { Text } from '../Text/Text';

/** Says when a trip's clocks are not the phone's, or change on the way. */
export function ClockNotes({ span, zone }: { span: Span; zone: string }) {
  const { t } = useTranslation(['common', 'booking']);
  const { duration } = useFormat();
  const change = clockChange(span, zone);
  const lead =
    zoneOffset(span.start, zone) - zoneOffset(span.start, getTimeZone());
  return (
    <>
      {lead !== 0 && (
        <Text variant="meta" colour="muted">
          {t(lead > 0 ? 'booking:span.ahead' : 'booking:span.behind', {
            gap: duration(Math.abs(lead)),
          })}
        </Text>
      )}
      {change !== 0 && (
        <Callout
          tone="waiting"
          icon="time-outline"
          text={t(change > 0 ? 'times.clocksForward' : 'times.clocksBack', {
            change: duration(Math.abs(change)),
          })}
        />
      )}
    </>
  );
}
