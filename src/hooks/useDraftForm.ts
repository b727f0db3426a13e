import { useEffect } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { cloneDeep } from 'es-toolkit';
import type Joi from 'joi';
import type { Draft } from '@/store/drafts';
import { useDraft } from './useDraft';
import { useJoiForm } from './useJoiForm';

/** A form that keeps what is typed as a draft, until `dropDraft`. */
export function useDraftForm<Typed extends FieldValues, Clean = Typed>(
  schema: Joi.ObjectSchema,
  draft: Draft<Typed>,
) {
  const [typed, keep, dropDraft] = useDraft(draft);
  const form = useJoiForm<Typed, Clean>(schema, typed as DefaultValues<Typed>);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // The store freezes what it is given, and the form goes on changing it.
        callback: ({ values }) => keep(cloneDeep(values)),
      }),
    [keep, subscribe],
  );
  return { ...form, dropDraft };
}
