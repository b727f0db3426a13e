import { number as readNumber } from 'card-validator';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { slashExpiry, spaceCardNumber, type CardDetails } from '@domain/cards';
import type { TypedCard } from '@domain/schemas/card';
import { FormTextField } from '../Field/TextField';
import { Row } from '../Layout/Layout';

type Props = { form: UseFormReturn<TypedCard, unknown, CardDetails> };

export function CardFields({ form }: Props) {
  const { t } = useTranslation('booking');
  const { control } = form;
  const { card } = readNumber(useWatch({ control, name: 'number' }));
  const write = (name: keyof TypedCard, text: string) =>
    form.setValue(name, text, {
      shouldValidate: form.getFieldState(name).invalid,
    });
  return (
    <>
      <FormTextField
        control={control}
        name="number"
        label={t('cards.number')}
        hint={card?.niceType}
        icon="card-outline"
        inputMode="numeric"
        autoComplete="cc-number"
        onChangeText={text => write('number', spaceCardNumber(text))}
      />
      <Row gap={12} align="flex-start">
        <FormTextField
          control={control}
          name="expiry"
          label={t('cards.expiry')}
          placeholder={t('cards.expiryForm')}
          inputMode="numeric"
          autoComplete="cc-exp"
          onChangeText={text => write('expiry', slashExpiry(text))}
          grow
        />
        <FormTextField
          control={control}
          name="cvc"
          label={t('cards.cvc')}
          placeholder={card?.code.name ?? 'CVC'}
          inputMode="numeric"
          autoComplete="cc-csc"
          grow
        />
      </Row>
    </>
  );
}
