import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { delay } from 'es-toolkit';
import { Refused } from '@domain/refusal';
import { SECOND } from '@domain/time';
import { refusalOf } from '@/services/failure';
import { useAppDispatch, useAppSelector, useOnline } from '@/store/hooks';
import { perform } from '@/store/outside';
import { isWaiting, uploads, type Upload } from '@/store/uploads';
import { useDevice } from './outside';

const UPLOADS_AT_ONCE = 2;

function Sender({ upload }: { upload: Upload }) {
  const device = useDevice();
  const dispatch = useAppDispatch();
  useEffect(() => {
    const { id, uri, source, purpose, bookingId } = upload;
    let wanted = true;
    async function send(): Promise<unknown> {
      try {
        const base64 = await device.photos.read(uri);
        if (base64 === null) {
          throw new Refused('photoGone');
        }
        const stored = await dispatch(
          perform('photo.upload', { base64, source, purpose, bookingId }, id),
        );
        return dispatch(uploads.actions.ended({ id, ...stored }));
      } catch (error) {
        const refusal = refusalOf(error);
        if (refusal.code !== 'noAnswer') {
          return dispatch(uploads.actions.ended({ id, refusal }));
        }
        await delay(5 * SECOND);
        return wanted && send();
      }
    }
    void send();
    return () => {
      wanted = false;
    };
  }, [device, dispatch, upload]);
  return null;
}

/** Sends queued photos whenever there is a connection, whatever screen is open. */
export function UploadWorker() {
  const online = useOnline();
  const next = useAppSelector(
    state =>
      Object.values(state.uploads).filter(isWaiting).slice(0, UPLOADS_AT_ONCE),
    shallowEqual,
  );
  return (
    online && next.map(upload => <Sender key={upload.id} upload={upload} />)
  );
}
