import { useTranslation } from 'react-i18next';
import { evidenceOf, inspectionKinds, usageOf } from '@domain/claims/evidence';
import type { Readings } from '@domain/records/cars';
import type { Booking } from '@domain/records/trips';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/theme';
import { Callout } from '../Callout/Callout';
import { Card } from '../Card/Card';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { StepLabel } from './StepLabel';
import { TwoAcross } from './TwoAcross';

const signed = (value: number) =>
  value > 0 ? `+${value}` : String(value).replace('-', '−');

function Measure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap={0} accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="total">{value}</Text>
      <Text variant="meta" colour="muted">
        {label}
      </Text>
    </Column>
  );
}

/** Distance driven and fuel change, over the readings that they come from. */
export function TripReadings({ booking }: { booking: Booking }) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const styles = useStyles();
  const { correction, timezone } = booking;
  const usage = usageOf(booking);
  const energy = booking.car.fuel === 'electric' ? 'charge' : 'fuel';
  const level = ({ fuelPct }: Readings) =>
    t(`readings.${energy}`, { level: fuelPct });
  return (
    <Card>
      {usage && (
        <Column style={styles.usage}>
          <TwoAcross>
            <Measure
              label={t('readings.driven')}
              value={
                usage.odometerKm < 0 ? '?' : format.distance(usage.odometerKm)
              }
            />
            <Measure
              label={t(`readings.${energy}Change`)}
              value={t('readings.percent', { level: signed(usage.fuelPct) })}
            />
          </TwoAcross>
          {usage.odometerKm < 0 && (
            <Callout tone="waiting" text={t('readings.fell')} />
          )}
        </Column>
      )}
      <TwoAcross>
        {inspectionKinds.map(kind => {
          const evidence = evidenceOf(booking, kind);
          const replaced = kind === 'checkin' && correction && styles.replaced;
          return (
            evidence && (
              <Column key={kind} gap={2}>
                <StepLabel kind={kind} />
                <Text variant="row" style={replaced}>
                  {format.distance(evidence.odometerKm)}
                </Text>
                <Text variant="row" style={replaced}>
                  {level(evidence)}
                </Text>
                <Text variant="meta" colour="muted">
                  {format.time(evidence.at, timezone, 'shortMoment')}
                </Text>
              </Column>
            )
          );
        })}
      </TwoAcross>
      {correction && (
        <Callout
          tone="underWay"
          icon="create-outline"
          title={`${format.distance(correction.odometerKm)} · ${level(
            correction,
          )}`}
          text={t('readings.corrected', {
            time: format.time(correction.at, timezone, 'clock'),
          })}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  replaced: { color: palette.muted, textDecorationLine: 'line-through' },
  usage: {
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
}));
