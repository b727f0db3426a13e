import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@domain/records/claims';
import { contestForm } from '@domain/schemas/claims';
import { FormTextField } from '@/components/Field/TextField';
import { ConfirmSheet } from '@/components/Sheet/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useUploadedPhotos } from '../hooks/useUploadedPhotos';
import { PhotosField } from './PhotosField';

type Props = { claim: Claim; onClose(): void };

const initial: Pick<Claim, 'note' | 'photoUrls'> = { note: '', photoUrls: [] };

export function ContestSheet({ claim, onClose }: Props) {
  const { t } = useTranslation('claims');
  const { control, handleSubmit, dropDraft } = useDraftForm(contestForm, {
    key: `contest.${claim.id}`,
    initial,
  });
  const { field } = useController({ control, name: 'photoUrls' });
  const { photoUrls, isWaiting, dropUploads } = useUploadedPhotos(field.value);
  const { run, busy, refusal } = useAction('claim.contest');
  const send = handleSubmit(async ({ note }) => {
    if ((await run({ claimId: claim.id, note, photoUrls })).ok) {
      onClose();
      dropDraft();
      dropUploads();
    }
  });
  return (
    <ConfirmSheet
      title={t('answer.contestTitle')}
      text={t('answer.contestText')}
      confirm={{
        label: t(isWaiting ? 'photos.waiting' : 'answer.contestSend'),
        disabled: isWaiting,
        busy,
        onPress: send,
      }}
      refusal={refusal}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('answer.contestNote')}
        hint={t('answer.contestNoteHint')}
        multiline
      />
      <PhotosField
        label={t('photos.optional')}
        bookingId={claim.bookingId}
        uploadIds={field.value}
        onChange={field.onChange}
      />
    </ConfirmSheet>
  );
}
