import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { Checkbox } from '@/components/Toggle/Toggle';
import { useAction } from '@/hooks/useAction';
import { isUncertain } from '@/services/failure';
import type { Inspection } from '../hooks/useInspection';
import { CarWait } from './CarWait';

type Props = { booking: Booking; inspection: Inspection };

/** Submit follows Lock, and also a Lock that failed: nobody is kept on a trip by a car. */
export function LockAndSubmit({ booking, inspection }: Props) {
  const { t } = useTranslation('handover');
  const locking = useAction('trip.command');
  // An earlier Lock does not count, since the key may have opened the car since.
  const [hasTried, setTried] = useState(false);
  const isLockbox = booking.car.accessMethod === 'lockbox';
  const doors = hasTried ? booking.doors : 'unlocked';

  async function lock() {
    const outcome = await locking.run({ bookingId: booking.id, kind: 'lock' });
    if (outcome.ok || !isUncertain(outcome.refusal)) {
      setTried(true);
    }
  }

  const isLocked = doors === 'locked' && !locking.refusal;
  return (
    <>
      <RefusalCallout refusal={locking.refusal} />
      {locking.busy && <CarWait />}
      {doors === 'unsure' && !locking.busy && (
        <Text variant="meta" colour="muted">
          {t('checkout.lockFailed')}
        </Text>
      )}
      {isLockbox && (
        <Checkbox
          label={t('checkout.keyReturned')}
          value={hasTried}
          onChange={setTried}
        />
      )}
      <Row gap={10}>
        {!isLockbox && (
          <Button
            grow
            kind={doors === 'unlocked' ? 'primary' : 'outline'}
            label={t(isLocked ? 'checkout.locked' : 'doors.lock')}
            busy={locking.busy}
            disabled={inspection.busy}
            onPress={lock}
          />
        )}
        <Button
          grow
          label={t('checkout.button')}
          busy={inspection.busy}
          disabled={doors === 'unlocked' || locking.busy}
          onPress={inspection.submit}
        />
      </Row>
    </>
  );
}
