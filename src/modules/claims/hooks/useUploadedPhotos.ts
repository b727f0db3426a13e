import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { uploads } from '@/store/uploads';

/** What a form's queued photos have become. The form waits until all have arrived. */
export function useUploadedPhotos(uploadIds: string[]) {
  const dispatch = useAppDispatch();
  const photoUrls = useAppSelector(
    state => uploadIds.flatMap(id => state.uploads[id]?.photoUrl ?? []),
    shallowEqual,
  );
  return {
    photoUrls,
    isWaiting: photoUrls.length < uploadIds.length,
    dropUploads: () => dispatch(uploads.actions.dropped(uploadIds)),
  };
}
