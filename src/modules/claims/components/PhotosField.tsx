import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { without } from 'es-toolkit';
import { limits } from '@domain/limits';
import { IconButton } from '@/components/Button/IconButton';
import { TwoAcross } from '@/components/Evidence/TwoAcross';
import {
  FieldError,
  FieldFrame,
  type FieldFrameProps,
} from '@/components/Field/FieldFrame';
import { UploadTile, useUpload } from '@/components/Photo/UploadTile';
import { usePhotoPicker } from '@/components/Photo/usePhotoPicker';
import { useFormat } from '@/hooks/useFormat';
import { useAppDispatch } from '@/store/hooks';
import { uploads } from '@/store/uploads';

type PhotoProps = {
  uploadId: string;
  number: number;
  onReplace(): unknown;
  onRemove(): void;
};

function QueuedPhoto({ uploadId, number, onReplace, onRemove }: PhotoProps) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  const refusal = useUpload(uploadId)?.refusal;
  return (
    <>
      <View>
        <UploadTile
          label={t('photos.numbered', { number })}
          uploadId={uploadId}
          onPress={onReplace}
        />
        <View style={styles.remove}>
          <IconButton
            on="photo"
            icon="trash-outline"
            label={t('photos.remove', { number })}
            onPress={onRemove}
          />
        </View>
      </View>
      {refusal && <FieldError error={format.refusal(refusal)} />}
    </>
  );
}

type Props = FieldFrameProps & {
  bookingId: string;
  uploadIds: string[];
  onChange(uploadIds: string[]): void;
};

/** The photos that one side adds to a claim. */
export function PhotosField({
  bookingId,
  uploadIds,
  onChange,
  ...frame
}: Props) {
  const { t } = useTranslation('claims');
  const dispatch = useAppDispatch();
  const { pick, sheet } = usePhotoPicker('claim', bookingId);
  const room = limits.claimPhotos - uploadIds.length;

  function change(next: string[]) {
    onChange(next);
    dispatch(uploads.actions.dropped(without(uploadIds, ...next)));
  }
  const swap = (uploadId: string, others: string[]) =>
    change(uploadIds.flatMap(id => (id === uploadId ? others : id)));

  return (
    <FieldFrame {...frame}>
      <TwoAcross>
        {uploadIds.map((id, index) => (
          <QueuedPhoto
            key={id}
            uploadId={id}
            number={index + 1}
            onReplace={() => pick({ onQueued: ids => swap(id, ids) })}
            onRemove={() => swap(id, [])}
          />
        ))}
        {room > 0 && (
          <UploadTile
            label={t('photos.numbered', { number: uploadIds.length + 1 })}
            uploadId={null}
            wrong={!!frame.error}
            onPress={() =>
              pick({
                most: room,
                onQueued: ids => change([...uploadIds, ...ids]),
              })
            }
          />
        )}
      </TwoAcross>
      {sheet}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', bottom: 2, right: 2 },
});
