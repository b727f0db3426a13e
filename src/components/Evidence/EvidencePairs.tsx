import { useTranslation } from 'react-i18next';
import { union } from 'es-toolkit';
import { damageAngles, type DamageAngle } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { Callout } from '../Callout/Callout';
import { Column } from '../Layout/Layout';
import { Section } from '../Section/Section';
import { AnglePhotos } from './AnglePhotos';
import { useAngleName, useInspectionShots } from './shots';
import { TripReadings } from './TripReadings';

type Props = {
  booking: Booking;
  /** The angle that is in question, to be shown before the rest. */
  first?: DamageAngle | null;
};

/** A trip's check-in beside its check-out. Both parties and support see the same. */
export function EvidencePairs({ booking, first }: Props) {
  const { t } = useTranslation('claims');
  const angleName = useAngleName();
  const shotsOf = useInspectionShots();
  const { checkIn, checkOut, status } = booking;
  if (!checkIn) {
    return <Callout tone="done" text={t('evidence.noneHint')} />;
  }
  return (
    <Column gap={20}>
      {checkOut?.lockFailed && (
        <Callout
          tone="stopped"
          icon="lock-open-outline"
          title={t('evidence.lockFailed')}
          text={t('evidence.lockFailedHint')}
        />
      )}
      {!checkOut && (
        <Callout
          tone="done"
          text={t(status === 'active' ? 'evidence.stillOut' : 'evidence.ended')}
        />
      )}
      <TripReadings booking={booking} />
      {union(first ? [first] : [], damageAngles)
        .filter(angle => shotsOf(booking, angle).length > 0)
        .map(angle => (
          <Section
            key={angle}
            quiet
            title={angle === 'other' ? t('evidence.extras') : angleName(angle)}
          >
            <AnglePhotos booking={booking} angle={angle} />
          </Section>
        ))}
    </Column>
  );
}
