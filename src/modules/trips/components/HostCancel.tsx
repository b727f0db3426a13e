import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { amountKept } from '@domain/booking/payments';
import type { Booking } from '@domain/records/trips';
import { hostCancelSchema } from '@domain/schemas/trips';
import { Button } from '@/components/Button/Button';
import { FormTextField } from '@/components/Field/TextField';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { Text } from '@/components/Text/Text';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useJoiForm } from '@/hooks/useJoiForm';
import { useSituation } from '@/hooks/useSituation';

const consequences = [
  ['refund', 'card-outline'],
  ['earnings', 'wallet-outline'],
  ['dates', 'calendar-outline'],
  ['profile', 'person-outline'],
] as const;

export function HostCancel({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { can } = useSituation(booking);
  const [asking, setAsking] = useState(false);
  const { control, handleSubmit } = useJoiForm<{ note: string }>(
    hostCancelSchema,
    { note: '' },
  );
  const cancelling = useAction('trip.cancelAsHost');
  if (!can('cancelAsHost')) {
    return null;
  }
  const sums = {
    refund: format.money(amountKept(booking), booking.currency),
    earnings: format.money(booking.hostEarnings, booking.currency),
  };
  return (
    <>
      <Button
        kind="danger"
        label={t('exit.cancel.button')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('exit.cancel.title')}
          confirm={{
            kind: 'danger',
            label: t('hostCancel.confirm', sums),
            busy: cancelling.busy,
            onPress: handleSubmit(({ note }) =>
              cancelling.run({ bookingId: booking.id, note }),
            ),
          }}
          dismissLabel={t('exit.keep')}
          refusal={cancelling.refusal}
          onClose={() => setAsking(false)}
        >
          <Column gap={8}>
            {consequences.map(([name, icon]) => (
              <Row key={name} gap={10} align="flex-start">
                <Icon name={icon} size={18} colour="muted" />
                <Text grow>{t(`hostCancel.${name}`, sums)}</Text>
              </Row>
            ))}
          </Column>
          <FormTextField
            control={control}
            name="note"
            label={t('hostCancel.reason')}
            hint={t('hostCancel.reasonHint')}
            multiline
          />
        </ConfirmSheet>
      )}
    </>
  );
}
