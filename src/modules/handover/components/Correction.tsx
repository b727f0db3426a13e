import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { policy } from '@domain/policy';
import type { Booking } from '@domain/records/trips';
import { Callout } from '@/components/Callout/Callout';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSituation } from '@/hooks/useSituation';
import { useReadingsForm } from '../hooks/useReadingsForm';
import { ReadingsFields } from './ReadingsFields';

type Props = { booking: Booking };

function CorrectionSheet({ booking, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation('handover');
  const readings = useReadingsForm(booking.id, 'correction', booking.checkIn);
  const correcting = useAction('trip.correctReadings');
  const correct = readings.form.handleSubmit(async clean => {
    if ((await correcting.run({ bookingId: booking.id, ...clean })).ok) {
      toast(t('correction.done'));
    }
  });
  return (
    <ConfirmSheet
      title={t('correction.title')}
      text={t('correction.text')}
      confirm={{
        label: t('correction.save'),
        busy: correcting.busy,
        onPress: correct,
      }}
      refusal={correcting.refusal}
      onClose={onClose}
    >
      <ReadingsFields car={booking.car} readings={readings} />
    </ConfirmSheet>
  );
}

/** Readings are due before the car is open, so they can be put right once inside. */
export function Correction({ booking }: Props) {
  const { t } = useTranslation(['handover', 'trips']);
  const format = useFormat();
  const { can } = useSituation(booking);
  const [isOpen, setOpen] = useState(false);
  const { checkIn, timezone } = booking;
  if (!checkIn || !can('correctReadings')) {
    return null;
  }
  return (
    <>
      <Callout
        icon="speedometer-outline"
        title={t('correction.title')}
        text={t('correction.offer', {
          readings: t('trips:readings', {
            odometer: format.distance(checkIn.odometerKm),
            level: checkIn.fuelPct,
          }),
          time: format.time(
            checkIn.at + policy.correctReadingsWithin,
            timezone,
            'clock',
          ),
        })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <CorrectionSheet booking={booking} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
