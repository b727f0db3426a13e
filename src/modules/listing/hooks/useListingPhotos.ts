import { useEffect, useEffectEvent } from 'react';
import { useFormContext } from 'react-hook-form';
import { limits } from '@domain/limits';
import type { ListingForm, ListingPhoto } from '@domain/listing/form';
import { usePhotoPicker } from '@/components/Photo/usePhotoPicker';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { uploads } from '@/store/uploads';
import { useListingField } from './useListingField';

/** A listing's photos in order. Each leaves the upload queue once it is stored. */
export function useListingPhotos() {
  const dispatch = useAppDispatch();
  const queue = useAppSelector(state => state.uploads);
  const picker = usePhotoPicker('listing');
  const { getValues } = useFormContext<ListingForm>();
  const { value: photos, onChange, error } = useListingField('photos');
  // Uploads end while the picker is open, so a change starts from the latest list.
  const change = (edit: (latest: ListingPhoto[]) => ListingPhoto[]) =>
    onChange(edit(getValues('photos')));

  const takeStored = useEffectEvent(() => {
    const ended = photos.filter(({ id }) => queue[id]?.photoUrl);
    if (ended.length > 0) {
      change(latest =>
        latest.map(photo => {
          const id = queue[photo.id]?.photoUrl;
          return id ? { id, isStored: true } : photo;
        }),
      );
      dispatch(uploads.actions.dropped(ended.map(({ id }) => id)));
    }
  });
  useEffect(() => takeStored(), [queue, photos]);

  return {
    photos,
    error,
    pickerSheet: picker.sheet,
    add: () =>
      picker.pick({
        most: limits.listingPhotos - photos.length,
        onQueued: ids =>
          change(latest => [
            ...latest,
            ...ids.map(id => ({ id, isStored: false })),
          ]),
      }),
    move: (from: number, to: number) =>
      change(latest => {
        const moved = [...latest];
        moved.splice(to, 0, ...moved.splice(from, 1));
        return moved;
      }),
    remove({ id }: ListingPhoto) {
      change(latest => latest.filter(photo => photo.id !== id));
      dispatch(uploads.actions.dropped([id]));
    },
  };
}
