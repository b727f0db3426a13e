import { useNavigation } from '@react-navigation/native';
import Joi from 'joi';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InputOf } from '@domain/api';
import type { PersonalDetails } from '@domain/api/account';
import { detailsFields, termsField } from '@domain/schemas/account';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { RuledCard } from '@/components/Card/Card';
import { FieldError } from '@/components/Field/FieldFrame';
import { Column, Row } from '@/components/Layout/Layout';
import { PlainPage } from '@/components/Page/PlainPage';
import { StepBand } from '@/components/StepBand/StepBand';
import { Checkbox } from '@/components/Toggle/Toggle';
import { useAction } from '@/hooks/useAction';
import { useDraft } from '@/hooks/useDraft';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { DetailField } from '../components/DetailField';
import { LegalRow } from '../components/LegalRow';
import { useSignOut } from '../hooks/useSignOut';
import { licenceStep } from '../licenceStep';

type Typed = PersonalDetails & { acceptsTerms: boolean };

export function DetailsStepScreen() {
  const { t } = useTranslation(['account', 'erasure']);
  const navigation = useNavigation();
  const { displayName, email } = useMe();
  const signOut = useSignOut();
  const [, askForLicence] = useDraft(licenceStep);
  const { control, ...form } = useDraftForm<Typed, InputOf<'account.join'>>(
    Joi.object({
      ...detailsFields(useFormat().country),
      acceptsTerms: termsField,
    }),
    {
      key: 'joining',
      initial: { displayName, phone: '', acceptsTerms: false },
    },
  );
  const terms = useController({ control, name: 'acceptsTerms' });
  const joining = useAction('account.join');
  const join = form.handleSubmit(async details => {
    askForLicence(true);
    if ((await joining.run(details)).ok) {
      form.dropDraft();
    }
  });

  return (
    <PlainPage
      root
      title={t('joining.title')}
      footer={
        <>
          <Column gap={0}>
            <Checkbox
              label={t('joining.accept')}
              value={terms.field.value}
              onChange={terms.field.onChange}
            />
            <FieldError error={terms.fieldState.error?.message} />
          </Column>
          <RefusalCallout refusal={joining.refusal} />
          <Button label={t('continue')} busy={joining.busy} onPress={join} />
        </>
      }
    >
      <StepBand
        step={1}
        steps={2}
        title={t('joining.details')}
        detail={email ? t('joining.signedInAs', { email }) : undefined}
      />
      <DetailField
        control={control}
        name="displayName"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <DetailField control={control} name="phone" />
      <RuledCard>
        <LegalRow page="terms" />
        <LegalRow page="privacy" />
      </RuledCard>
      <Row wrap justify="center">
        <Button
          kind="quiet"
          small
          label={t('signOut.action')}
          busy={signOut.busy}
          onPress={signOut.run}
        />
        <Button
          kind="quiet"
          small
          label={t('erasure:title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </PlainPage>
  );
}
