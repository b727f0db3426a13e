import { useTranslation } from 'react-i18next';
import { amountKept } from '@domain/booking/payments';
import type { Booking } from '@domain/records/trips';
import { hostCancelSchema } from '@domain/schemas/trips';
import { FormTextField } from '@/components/Field/TextField';
import { Icon } from '@/components/Icon/Icon';
import { Column, Row } from '@/components/Layout/Layout';
import { ConfirmButton } from '@/components/Sheet/ConfirmButton';
import { Text } from '@/components/Text/Text';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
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
  const { control, handleSubmit, dropDraft } = useDraftForm<{ note: string }>(
    hostCancelSchema,
    { key: `hostCancel.${booking.id}`, initial: { note: '' } },
  );
  const cancelling = useAction('trip.cancelAsHost');
  const cancel = handleSubmit(async ({ note }) => {
    if ((await cancelling.run({ bookingId: booking.id, note })).ok) {
      dropDraft();
    }
  });
  if (!can('cancelAsHost')) {
    return null;
  }
  const sums = {
    refund: format.money(amountKept(booking), booking.currency),
    earnings: format.money(booking.hostEarnings, booking.currency),
  };
  return (
    <ConfirmButton
      opener={{ kind: 'danger', label: t('exit.cancel.button') }}
      title={t('exit.cancel.title')}
      confirm={{
        kind: 'danger',
        label: t('hostCancel.confirm', sums),
        busy: cancelling.busy,
        onPress: cancel,
      }}
      dismissLabel={t('exit.keep')}
      refusal={cancelling.refusal}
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
    </ConfirmButton>
  );
}
