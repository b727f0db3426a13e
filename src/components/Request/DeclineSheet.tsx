import { useTranslation } from 'react-i18next';
import { declineSchema } from '@domain/schemas/trips';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { FormTextField } from '../Field/TextField';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';

type Props = { bookingId: string; onClose(): void };

export function DeclineSheet({ bookingId, onClose }: Props) {
  const { t } = useTranslation('trips');
  const { control, handleSubmit, dropDraft } = useDraftForm<{ note: string }>(
    declineSchema,
    { key: `decline.${bookingId}`, initial: { note: '' } },
  );
  const declining = useAction('trip.decline');
  const decline = handleSubmit(async ({ note }) => {
    if ((await declining.run({ bookingId, note })).ok) {
      onClose();
      dropDraft();
      toast(t('request.declined'));
    }
  });
  return (
    <ConfirmSheet
      title={t('request.declineTitle')}
      text={t('request.declineText')}
      confirm={{
        kind: 'danger',
        label: t('request.declineConfirm'),
        busy: declining.busy,
        onPress: decline,
      }}
      refusal={declining.refusal}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('request.note')}
        multiline
      />
    </ConfirmSheet>
  );
}
