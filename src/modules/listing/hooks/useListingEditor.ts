import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedListing, ListingForm } from '@domain/listing/form';
import type { Refusal } from '@domain/refusal';
import { toast } from '@/helpers/toast';
import { useFormat } from '@/hooks/useFormat';
import { useLeave } from '@/hooks/useLeave';
import { useFieldFinder } from './useFieldFinder';
import { useListingDraft } from './useListingDraft';
import { useOwnCar } from './useOwnCar';
import { usePublish } from './usePublish';
import type { EditorSubject } from './useStartingForm';

const isAboutPairing = ({ code }: Refusal) =>
  ['pairingNeeded', 'pairingFailed', 'deviceTaken'].includes(code);

export function useListingEditor(subject: EditorSubject, start: ListingForm) {
  const { t } = useTranslation('listing');
  const format = useFormat();
  const leave = useLeave();
  const car = useOwnCar(subject.vehicleId).data ?? null;
  const { id, form, unsaved, forget, ...draft } = useListingDraft(
    subject,
    start,
  );
  const finder = useFieldFinder();
  const { run, preview, busy, refusal, clear } = usePublish(id, car);

  // A refusal sits above the keyboard, so it makes way once the host carries on.
  const onEdit = useEffectEvent(clear);
  useEffect(() => onEdit(), [unsaved]);

  async function save(listing: CheckedListing) {
    const outcome = await run(listing);
    if (outcome.ok) {
      forget();
      toast(t(car ? 'editor.saved' : 'editor.published'));
      leave();
    } else if (isAboutPairing(outcome.refusal)) {
      form.setError('pairingCode', {
        message: format.refusal(outcome.refusal),
      });
      await finder.scrollToFirst(['pairingCode']);
    }
  }

  const ifValid = (then: (listing: CheckedListing) => unknown) =>
    form.handleSubmit(then, errors =>
      finder.scrollToFirst(Object.keys(errors)),
    );

  return {
    ...draft,
    isChanged: unsaved !== null,
    car,
    form,
    finder,
    busy,
    refusal: refusal && !isAboutPairing(refusal) ? refusal : null,
    save: ifValid(save),
    preview: ifValid(preview),
  };
}
