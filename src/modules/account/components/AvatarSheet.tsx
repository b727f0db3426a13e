import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Photo } from '@domain/records/photos';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Column } from '@/components/Layout/Layout';
import { Avatar } from '@/components/Person/Avatar';
import { Picture } from '@/components/Photo/Photo';
import { UploadBadge, useUpload } from '@/components/Photo/UploadTile';
import { usePhotoPicker } from '@/components/Photo/usePhotoPicker';
import { Sheet } from '@/components/Sheet/Sheet';
import { Text } from '@/components/Text/Text';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch } from '@/store/hooks';
import { uploads } from '@/store/uploads';
import { radius } from '@/theme/metrics';

const SIZE = 132;

export function AvatarSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation(['account', 'common']);
  const me = useMe();
  const dispatch = useAppDispatch();
  const picker = usePhotoPicker('avatar');
  const [uploadIds, setUploadIds] = useState<string[]>([]);
  const upload = useUpload(uploadIds[0]);
  const saving = useAction('account.setAvatar');

  const pick = (source: Photo['source']) =>
    picker.pick({ source, onQueued: setUploadIds });
  const discard = () => dispatch(uploads.actions.dropped(uploadIds));
  function close() {
    discard();
    onClose();
  }
  async function save(photoUrl: string | null) {
    if ((await saving.run({ photoUrl })).ok) {
      close();
    }
  }

  const choices = upload ? (
    <>
      <Button
        label={t('avatar.use')}
        disabled={!upload.photoUrl}
        busy={saving.busy}
        onPress={() => save(upload.photoUrl)}
      />
      <Button
        kind="quiet"
        small
        label={t('avatar.another')}
        onPress={discard}
      />
    </>
  ) : (
    <>
      <Button
        icon="camera-outline"
        label={t('common:photos.camera')}
        onPress={() => pick('camera')}
      />
      <Button
        kind="outline"
        icon="images-outline"
        label={t('common:photos.library')}
        onPress={() => pick('library')}
      />
      {!!me.avatarUrl && (
        <Button
          kind="quiet"
          small
          label={t('avatar.remove')}
          busy={saving.busy}
          onPress={() => save(null)}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('avatar.title')} onClose={close} footer={choices}>
      <Column align="center">
        {upload ? (
          <>
            <Picture uri={upload.uri} style={styles.preview} />
            <UploadBadge state={upload.state} />
          </>
        ) : (
          <>
            <Avatar person={me} size={SIZE} />
            <Text colour="muted" centred>
              {t('avatar.hint')}
            </Text>
          </>
        )}
      </Column>
      <RefusalCallout refusal={upload?.refusal ?? saving.refusal} />
      {picker.sheet}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: SIZE, height: SIZE, borderRadius: radius.round },
});
