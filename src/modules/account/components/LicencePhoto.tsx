import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button/Button';
import { FieldFrame } from '@/components/Field/FieldFrame';
import { PrivatePhoto } from '@/components/Photo/Photo';
import { UploadTile } from '@/components/Photo/UploadTile';
import { usePhotoPicker } from '@/components/Photo/usePhotoPicker';
import { useFormat } from '@/hooks/useFormat';
import { radius } from '@/theme/metrics';
import type { LicenceForm } from '../hooks/useLicenceForm';

export function LicencePhoto({ photoUrl }: { photoUrl: string }) {
  const { t } = useTranslation('account');
  return (
    <PrivatePhoto
      photoUrl={photoUrl}
      label={t('licence.front')}
      style={styles.card}
    />
  );
}

export function LicencePhotoField({
  upload,
  photoUrl,
  isMissed,
  replaceUpload,
}: LicenceForm['photo']) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { pick, sheet } = usePhotoPicker('licence');
  const choose = () => pick({ onQueued: ([id]) => replaceUpload(id) });

  function problem() {
    if (upload?.refusal) {
      return format.refusal(upload.refusal);
    }
    if (isMissed && upload?.state === 'waiting') {
      return format.refusal({ code: 'offline' });
    }
    return isMissed && !upload ? t('licence.photoMissing') : undefined;
  }

  const error = problem();
  return (
    <>
      <FieldFrame
        label={t('licence.photo')}
        hint={t('licence.photoHint')}
        error={error}
      >
        {photoUrl && !upload ? (
          <>
            <LicencePhoto photoUrl={photoUrl} />
            <Button
              kind="outline"
              small
              icon="camera-outline"
              label={t('licence.replacePhoto')}
              onPress={choose}
            />
          </>
        ) : (
          <UploadTile
            label={t('licence.front')}
            uploadId={upload?.id}
            wrong={!!error}
            onPress={choose}
            style={upload ? styles.card : styles.slot}
          />
        )}
      </FieldFrame>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 1.6, borderRadius: radius.card },
  slot: { aspectRatio: 3 },
});
