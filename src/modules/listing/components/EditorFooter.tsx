import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ListingForm } from '@domain/listing/form';
import type { Refusal } from '@domain/refusal';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useAppSelector, useOnline } from '@/store/hooks';
import { isWaiting } from '@/store/uploads';

type Props = {
  isNew: boolean;
  isChanged: boolean;
  busy: boolean;
  refusal: Refusal | null;
  save(): unknown;
  preview(): unknown;
};

function useUploadingCount() {
  const photos = useWatch<ListingForm, 'photos'>({ name: 'photos' });
  const waiting = useAppSelector(
    ({ uploads }) =>
      photos.flatMap(({ id }) => uploads[id] ?? []).filter(isWaiting).length,
  );
  return useOnline() ? waiting : 0;
}

export function EditorFooter({
  isNew,
  isChanged,
  busy,
  refusal,
  save,
  preview,
}: Props) {
  const { t } = useTranslation('listing');
  const faults = Object.keys(useFormState().errors).length;
  const uploading = useUploadingCount();
  const standing = [
    faults > 0 && t('editor.faults', { count: faults }),
    uploading > 0 && t('editor.uploading', { count: uploading }),
    isChanged && t(isNew ? 'editor.draftKept' : 'editor.unsaved'),
  ].find(Boolean);
  return (
    <>
      <RefusalCallout refusal={refusal} />
      {!!standing && !refusal && (
        <Text variant="meta" colour={faults > 0 ? 'danger' : 'muted'} centred>
          {standing}
        </Text>
      )}
      <Row gap={10} align="stretch">
        <Button
          kind="outline"
          small
          label={t('editor.preview')}
          disabled={uploading > 0 || busy}
          onPress={preview}
        />
        <Button
          grow
          label={t(isNew ? 'editor.publish' : 'editor.save')}
          busy={busy}
          disabled={uploading > 0}
          onPress={save}
        />
      </Row>
    </>
  );
}
