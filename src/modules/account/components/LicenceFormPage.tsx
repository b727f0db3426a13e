import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { FormTextField } from '@/components/Field/TextField';
import { PlainPage } from '@/components/Page/PlainPage';
import { useLicenceForm } from '../hooks/useLicenceForm';
import { CountryField } from './CountryField';
import { ExpiryField } from './ExpiryField';
import { LicencePhotoField } from './LicencePhoto';

type Props = {
  title: string;
  onSent?(): void;
  /** Offered in place of a way back. */
  onPutOff?(): void;
  /** Drawn above the fields. */
  children: ReactNode;
};

export function LicenceFormPage({ title, onSent, onPutOff, children }: Props) {
  const { t } = useTranslation('account');
  const { control, photo, scrollRef, submit, busy, refusal } =
    useLicenceForm(onSent);
  return (
    <PlainPage
      title={title}
      root={!!onPutOff}
      actions={
        onPutOff && (
          <Button
            kind="quiet"
            small
            label={t('joining.later')}
            onPress={onPutOff}
          />
        )
      }
      scrollRef={scrollRef}
      footer={
        <>
          <RefusalCallout refusal={refusal} />
          <Button label={t('licence.submit')} busy={busy} onPress={submit} />
        </>
      }
    >
      {children}
      <FormTextField
        control={control}
        name="number"
        label={t('licence.number')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <CountryField control={control} />
      <ExpiryField control={control} />
      <LicencePhotoField {...photo} />
    </PlainPage>
  );
}
