import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/records/trips';
import { Button, type ButtonProps } from '../Button/Button';
import { ExtendSheet } from './ExtendSheet';

type Props = { booking: Booking } & Pick<
  ButtonProps,
  'small' | 'grow' | 'icon'
>;

export function ExtendButton({ booking, ...button }: Props) {
  const { t } = useTranslation('trips');
  // The sheet closes once the end moves, so a lost reply cannot invite a second payment.
  const [extendingFrom, setExtendingFrom] = useState<number | null>(null);
  return (
    <>
      <Button
        kind="outline"
        label={t('extend.button')}
        onPress={() => setExtendingFrom(booking.end)}
        {...button}
      />
      {extendingFrom === booking.end && (
        <ExtendSheet booking={booking} onClose={() => setExtendingFrom(null)} />
      )}
    </>
  );
}
