import { useState } from 'react';
import {
  Image,
  View,
  type ImageProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { photoFileId, type PhotoSize } from '@domain/records/photos';
import { useRecord } from '@/hooks/useRecords';
import { useBackend } from '@/providers/outside';
import { useOnline } from '@/store/hooks';
import { themedStyles } from '@/theme/theme';
import { Icon } from '../Icon/Icon';

type FrameProps = Pick<ImageProps, 'resizeMode'> & {
  /** What it shows, for a screen reader. Leave it out beside text that says so. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** Any picture, over a quiet ground that shows until it loads or if it cannot. */
export function Picture({
  uri,
  label,
  resizeMode = 'cover',
  style,
}: FrameProps & { uri: string | null }) {
  const styles = useStyles();
  const online = useOnline();
  const [failed, setFailed] = useState(false);
  return (
    <View
      style={[styles.ground, style]}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Icon name="image-outline" size={22} colour="fieldLine" />
      {uri && (
        <Image
          // One that failed is mounted afresh when the connection returns.
          key={String(failed && online)}
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setFailed(true)}
          style={styles.image}
        />
      )}
    </View>
  );
}

type Props = FrameProps & {
  photoUrl: string | null | undefined;
  size?: PhotoSize;
};

/** A listing photo or an avatar, which anyone may fetch and cache for good. */
export function PublicPhoto({ photoUrl, size = 'small', ...frame }: Props) {
  const { functionsUrl } = useBackend().settings;
  return (
    <Picture
      uri={
        photoUrl ? `${functionsUrl}/photo/${photoFileId(photoUrl, size)}` : null
      }
      {...frame}
    />
  );
}

/** A licence, inspection or claim photo, read under the rules as this user. */
export function PrivatePhoto({ photoUrl, size = 'small', ...frame }: Props) {
  const { data } = useRecord(
    'photoFiles',
    photoUrl && photoFileId(photoUrl, size),
  );
  return (
    <Picture
      uri={data ? `data:image/jpeg;base64,${data.jpegBase64}` : null}
      {...frame}
    />
  );
}

const useStyles = themedStyles(palette => ({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.sunken,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
