import Joi from 'joi';
import { useRef, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { LicenceDetails } from '@domain/api/account';
import type { Licence } from '@domain/records/people';
import {
  licenceFields,
  typedExpiryField,
  type TypedDay,
} from '@domain/schemas/account';
import { HOUR } from '@domain/time';
import { useUpload } from '@/components/Photo/UploadTile';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/store/hooks';
import { uploads } from '@/store/uploads';

type Typed = { number: string; country: string; expiry: TypedDay };
type Clean = Omit<LicenceDetails, 'photoUrl'>;

export type LicenceControl = Control<Typed, unknown, Clean>;
export type LicenceForm = ReturnType<typeof useLicenceForm>;

function draftsFor(licence: Licence | null, homeCountry: string) {
  const key = `licence.${licence?.submittedAt ?? 'first'}`;
  const [year = '', month = '', day = ''] = licence?.expiry.split('-') ?? [];
  const { number = '', country = homeCountry } = licence ?? {};
  return {
    fields: { key, initial: { number, country, expiry: { day, month, year } } },
    uploadId: { key: `${key}.upload`, initial: '' },
  };
}

export function useLicenceForm(onSent?: () => void) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { licence } = useMe();
  const { country } = useFormat();
  const [drafts] = useState(() => draftsFor(licence, country));
  const form = useDraftForm<Typed, Clean>(
    Joi.object({ ...licenceFields, expiry: typedExpiryField(useNow(HOUR)) }),
    drafts.fields,
  );
  const [uploadId, setUploadId] = useDraft(drafts.uploadId);
  const upload = useUpload(uploadId);
  const photoUrl = (upload ?? licence)?.photoUrl;
  const sending = useAction('account.submitLicence');
  const scrollRef = useRef<ScrollView>(null);

  function replaceUpload(nextId = '') {
    dispatch(uploads.actions.dropped([uploadId]));
    setUploadId(nextId);
  }

  const submit = form.handleSubmit(async details => {
    if (!photoUrl) {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    } else if ((await sending.run({ ...details, photoUrl })).ok) {
      form.dropDraft();
      replaceUpload();
      toast(t('licence.submitted'));
      onSent?.();
    }
  });

  return {
    control: form.control,
    photo: {
      upload,
      photoUrl,
      isMissed: form.formState.isSubmitted && !photoUrl,
      replaceUpload,
    },
    scrollRef,
    submit,
    busy: sending.busy || upload?.state === 'uploading',
    refusal: sending.refusal,
  };
}
