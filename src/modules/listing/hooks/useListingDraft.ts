import { useEffect, useState } from 'react';
import { cloneDeep } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import {
  changesIn,
  type CheckedListing,
  type ListingForm,
} from '@domain/listing/form';
import { listingFormSchema } from '@domain/schemas/listingForm';
import { useDraft } from '@/hooks/useDraft';
import { useJoiForm } from '@/hooks/useJoiForm';
import { useAppDispatch } from '@/store/hooks';
import { uploads } from '@/store/uploads';
import type { EditorSubject } from './useStartingForm';

/** A new car keeps its id, so a save that is tried again lists it once. */
type Unsaved = { id: string; changes: Partial<ListingForm> };

/** The editor's form, whose changes stay on the phone until saved or discarded. */
export function useListingDraft(
  { vehicleId, copyOf = '' }: EditorSubject,
  start: ListingForm,
) {
  const dispatch = useAppDispatch();
  const [unsaved, keep, forget] = useDraft<Unsaved | null>({
    key: vehicleId ? `listing:${vehicleId}` : `newListing:${copyOf}`,
    initial: null,
  });
  const [id] = useState(() => vehicleId ?? unsaved?.id ?? uuid());
  const [isRestored, setRestored] = useState(unsaved !== null);
  const form = useJoiForm<ListingForm, CheckedListing>(
    listingFormSchema,
    { ...start, ...unsaved?.changes },
    { shouldFocusError: false },
  );

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const changes = changesIn(values, start);
          // The store freezes what it is given, and the form changes its own.
          return Object.keys(changes).length > 0
            ? keep({ id, changes: cloneDeep(changes) })
            : forget();
        },
      }),
    [subscribe, start, id, keep, forget],
  );

  function discard() {
    const photoIds = form.getValues('photos').map(photo => photo.id);
    dispatch(uploads.actions.dropped(photoIds));
    form.reset(start);
    forget();
    setRestored(false);
  }

  return { id, form, unsaved, isRestored, discard, forget };
}
