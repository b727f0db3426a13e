import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import type { Photo } from '@domain/records/photos';
import { useDevice } from '@/providers/outside';
import { useAppDispatch } from '@/store/hooks';
import { uploads } from '@/store/uploads';
import { Button } from '../Button/Button';
import { Callout } from '../Callout/Callout';
import { Sheet } from '../Sheet/Sheet';

type Source = Photo['source'];

type Request = {
  /** Opens this at once. Without it the user is asked which. */
  source?: Source;
  most?: number;
  onQueued(uploadIds: string[]): void;
};

/** Picks photos and queues their upload. Draw `sheet` somewhere in the screen. */
export function usePhotoPicker(
  purpose: Photo['purpose'],
  bookingId: string | null = null,
) {
  const { t } = useTranslation();
  const device = useDevice();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState<Request & { barred?: Source }>();

  // The sheet stays up meanwhile: iOS cannot present over one that is closing.
  async function open(source: Source, request: Request) {
    const picked = await device.photos.pick(source, request.most ?? 1, purpose);
    if ('problem' in picked) {
      setAsking({ ...request, barred: source });
      return;
    }
    setAsking(undefined);
    const queued = picked.map(photo => ({
      ...photo,
      id: uuid(),
      purpose,
      bookingId,
    }));
    queued.forEach(upload => dispatch(uploads.actions.queued(upload)));
    if (queued.length > 0) {
      request.onQueued(queued.map(upload => upload.id));
    }
  }

  const sheet = asking && (
    <Sheet title={t('photos.add')} onClose={() => setAsking(undefined)}>
      {asking.barred && (
        <Callout tone="waiting" text={t(`photos.${asking.barred}Off`)} />
      )}
      {asking.barred !== 'camera' && (
        <Button
          icon="camera-outline"
          label={t('photos.camera')}
          onPress={() => open('camera', asking)}
        />
      )}
      {asking.barred !== 'library' && (
        <Button
          kind={asking.barred ? 'primary' : 'outline'}
          icon="images-outline"
          label={t('photos.library')}
          onPress={() => open('library', asking)}
        />
      )}
      {asking.barred && (
        <Button
          kind="quiet"
          small
          label={t('photos.settings')}
          onPress={device.openSystemSettings}
        />
      )}
    </Sheet>
  );
  const pick = (request: Request) =>
    request.source ? open(request.source, request) : setAsking(request);
  return { pick, sheet };
}
