import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppSelector, useOnline } from '@/store/hooks';
import { radius } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { Badge } from '../Badge/Badge';
import { Tappable } from '../Button/Tappable';
import { Gradient } from '../Gradient/Gradient';
import { IconCircle } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Picture } from './Photo';

const looks = {
  uploaded: { tone: 'good', icon: 'checkmark-circle' },
  uploading: { tone: 'underWay', icon: 'cloud-upload-outline' },
  waiting: { tone: 'waiting', icon: 'cloud-offline-outline' },
  failed: { tone: 'stopped', icon: 'alert-circle' },
} as const;

/** A queued photo, and how far it has got. */
export function useUpload(uploadId: string | null | undefined) {
  const upload = useAppSelector(state =>
    uploadId ? state.uploads[uploadId] : undefined,
  );
  const underWay = useOnline() ? 'uploading' : 'waiting';
  const unsent = upload?.refusal ? 'failed' : underWay;
  const state: keyof typeof looks = upload?.photoUrl ? 'uploaded' : unsent;
  return upload && { ...upload, state };
}

export function UploadBadge({ state }: { state: keyof typeof looks }) {
  const { t } = useTranslation();
  return <Badge label={t(`photos.${state}`)} {...looks[state]} />;
}

type Props = {
  label: string;
  uploadId: string | null | undefined;
  wrong?: boolean;
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
};

/** A slot for one photo: empty and inviting, or filled and showing its upload. */
export function UploadTile({ label, uploadId, wrong, onPress, style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useUpload(uploadId);
  return (
    <Tappable
      aria-label={`${label}: ${t(`photos.${upload?.state ?? 'add'}`)}`}
      onPress={() => onPress()}
      style={[
        styles.tile,
        upload ? styles.filled : styles.empty,
        wrong && styles.wrong,
        style,
      ]}
    >
      {upload ? (
        <>
          <Picture uri={upload.uri} style={styles.picture} />
          <Gradient kind="darkBottom" style={styles.shade} />
          <Text variant="row" colour="onBrand" style={styles.caption}>
            {label}
          </Text>
          <View style={styles.state}>
            {/* The words for waiting would cover the photo, and the banner says why. */}
            {upload.state === 'waiting' ? (
              <IconCircle name={looks.waiting.icon} tone="waiting" size={32} />
            ) : (
              <UploadBadge state={upload.state} />
            )}
          </View>
        </>
      ) : (
        <>
          <IconCircle name="camera-outline" />
          <Text variant="row" centred>
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  empty: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.fieldLine,
  },
  filled: { backgroundColor: palette.shade },
  wrong: { borderColor: palette.danger },
  picture: { position: 'absolute', inset: 0 },
  shade: { top: '55%' },
  state: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    alignItems: 'flex-start',
  },
  caption: { position: 'absolute', left: 10, right: 10, bottom: 8 },
}));
