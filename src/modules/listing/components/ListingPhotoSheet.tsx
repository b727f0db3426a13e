import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { omit } from 'es-toolkit';
import type { ListingPhoto } from '@domain/listing/form';
import { Button } from '@/components/Button/Button';
import { IconButton } from '@/components/Button/IconButton';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Row } from '@/components/Layout/Layout';
import { UploadBadge } from '@/components/Photo/UploadTile';
import { Sheet } from '@/components/Sheet/Sheet';
import { useAppDispatch } from '@/store/hooks';
import { uploads } from '@/store/uploads';
import { radius } from '@/theme/metrics';
import { ListingPicture, usePhotoState } from './ListingPhotoTile';

const faultsOfTheFile = ['photoUnreadable', 'photoTooLarge', 'photoGone'];

type Props = {
  photo: ListingPhoto;
  index: number;
  count: number;
  onMove(to: number): void;
  onRemove(): void;
  onClose(): void;
};

export function ListingPhotoSheet({
  photo,
  index,
  count,
  onMove,
  onRemove,
  onClose,
}: Props) {
  const { t } = useTranslation(['listing', 'common']);
  const dispatch = useAppDispatch();
  const { upload, state } = usePhotoState(photo);
  return (
    <Sheet
      title={t('photos.position', { number: index + 1, total: count })}
      onClose={onClose}
    >
      <ListingPicture photo={photo} size="large" style={styles.picture} />
      {state !== 'uploaded' && (
        <Row>
          <UploadBadge state={state} />
        </Row>
      )}
      <RefusalCallout refusal={upload?.refusal} />
      {upload?.refusal && !faultsOfTheFile.includes(upload.refusal.code) && (
        <Button
          small
          label={t('common:retry')}
          onPress={() =>
            dispatch(uploads.actions.queued(omit(upload, ['state'])))
          }
        />
      )}
      <Row>
        <IconButton
          on="tint"
          icon="arrow-back"
          label={t('photos.earlier')}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <Button
          kind="outline"
          small
          grow
          label={t('photos.makeCover')}
          disabled={index === 0}
          onPress={() => {
            onMove(0);
            onClose();
          }}
        />
        <IconButton
          on="tint"
          icon="arrow-forward"
          label={t('photos.later')}
          disabled={index === count - 1}
          onPress={() => onMove(index + 1)}
        />
      </Row>
      <Button
        kind="danger"
        small
        label={t('photos.remove')}
        onPress={onRemove}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 3 / 2, borderRadius: radius.card },
});
