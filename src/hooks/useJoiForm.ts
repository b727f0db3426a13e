import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import { problemsIn } from '@/i18n';
import { useLanguageChoice } from './useFormat';

/** A form that turns what was `Typed` into what is `Clean`, with translated errors. */
export function useJoiForm<Typed extends FieldValues, Clean = Typed>(
  schema: Joi.ObjectSchema,
  defaultValues: DefaultValues<Typed>,
  options: { shouldFocusError?: boolean } = {},
) {
  const messages = problemsIn(useLanguageChoice());
  return useForm<Typed, unknown, Clean>({
    ...options,
    defaultValues,
    resolver: joiResolver(schema, {
      abortEarly: false,
      presence: 'required',
      messages,
    }) as unknown as Resolver<Typed, unknown, Clean>,
  });
}
