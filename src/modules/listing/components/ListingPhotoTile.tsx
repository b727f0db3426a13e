import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ListingPhoto } from '@domain/listing/form';
import type { PhotoSize } from '@domain/records/photos';
import { Badge } from '@/components/Badge/Badge';
import { Tappable } from '@/components/Button/Tappable';
import { IconCircle } from '@/components/Icon/Icon';
import { Column } from '@/components/Layout/Layout';
import { Picture, PublicPhoto } from '@/components/Photo/Photo';
import { useUpload } from '@/components/Photo/UploadTile';
import { radius } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';

/** A photo that is neither stored nor queued was lost on the way. */
export function usePhotoState({ id, isStored }: ListingPhoto) {
  const upload = useUpload(id);
  return {
    upload,
    state: isStored ? 'uploaded' : upload?.state ?? 'failed',
  } as const;
}

type PictureProps = {
  photo: ListingPhoto;
  size: PhotoSize;
  style: StyleProp<ViewStyle>;
};

export function ListingPicture({ photo, size, style }: PictureProps) {
  const uri = useUpload(photo.id)?.uri ?? null;
  return photo.isStored ? (
    <PublicPhoto photoUrl={photo.id} size={size} style={style} />
  ) : (
    <Picture uri={uri} style={style} />
  );
}

type Props = { photo: ListingPhoto; index: number; onPress(): void };

export function ListingPhotoTile({ photo, index, onPress }: Props) {
  const { t } = useTranslation(['listing', 'common']);
  const styles = useStyles();
  const palette = usePalette();
  const { state } = usePhotoState(photo);
  const name =
    index === 0
      ? t('photos.cover')
      : t('photos.numbered', { number: index + 1 });
  return (
    <Tappable
      aria-label={`${name}: ${t(`common:photos.${state}`)}`}
      onPress={onPress}
      style={styles.tile}
    >
      <ListingPicture
        photo={photo}
        size={index === 0 ? 'large' : 'small'}
        style={styles.layer}
      />
      {state !== 'uploaded' && (
        <Column
          aria-hidden
          align="center"
          justify="center"
          style={[styles.layer, styles.veil]}
        >
          {state === 'uploading' && (
            <ActivityIndicator color={palette.onBrand} />
          )}
          {state === 'waiting' && (
            <IconCircle name="cloud-offline-outline" tone="waiting" />
          )}
          {state === 'failed' && <IconCircle name="alert" tone="stopped" />}
        </Column>
      )}
      {index === 0 && (
        <View style={styles.cover}>
          <Badge icon="star" label={t('photos.cover')} />
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  tile: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0 },
  veil: { backgroundColor: palette.scrim },
  cover: { position: 'absolute', top: 10, left: 10 },
}));
