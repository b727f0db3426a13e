import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { InputOf } from '@domain/api';
import type { FiledType } from '@domain/records/claims';
import type { Booking } from '@domain/records/trips';
import { claimForm } from '@domain/schemas/claims';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useUploadedPhotos } from './useUploadedPhotos';

type Clean = Omit<InputOf<'claim.file'>, 'bookingId'>;
type Typed = Omit<Clean, 'amount'> & { amount: string };

export function useClaimForm(
  { id: bookingId, currency }: Booking,
  firstType: FiledType,
  onFiled: (claimId: string) => void,
) {
  const { control, formState, handleSubmit, setValue, dropDraft } =
    useDraftForm<Typed, Clean>(
      useMemo(() => claimForm(currency), [currency]),
      {
        key: `claim.${bookingId}`,
        initial: {
          type: firstType,
          angle: null,
          amount: '',
          note: '',
          photoUrls: [],
        },
      },
    );
  const [type, uploadIds] = useWatch({ control, name: ['type', 'photoUrls'] });
  const { photoUrls, isWaiting, dropUploads } = useUploadedPhotos(uploadIds);
  const { run, busy, refusal } = useAction('claim.file');
  return {
    control,
    type,
    isWaiting,
    hasErrors: Object.keys(formState.errors).length > 0,
    busy,
    refusal,
    chooseType(next: FiledType) {
      setValue('type', next);
      if (next !== 'damage') {
        setValue('angle', null, { shouldValidate: true });
      }
    },
    send: handleSubmit(async clean => {
      const outcome = await run({ ...clean, bookingId, photoUrls });
      if (outcome.ok) {
        onFiled(outcome.result.claimId);
        dropDraft();
        dropUploads();
      }
    }),
  };
}
