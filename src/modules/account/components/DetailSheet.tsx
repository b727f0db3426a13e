import Joi from 'joi';
import { useTranslation } from 'react-i18next';
import type { PersonalDetails } from '@domain/api/account';
import { detailsFields } from '@domain/schemas/account';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Sheet } from '@/components/Sheet/Sheet';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
import { DetailField } from './DetailField';

type Props = {
  details: PersonalDetails;
  name: keyof PersonalDetails;
  onClose(): void;
};

export function DetailSheet({ details, name, onClose }: Props) {
  const { t } = useTranslation(['account', 'common']);
  const form = useDraftForm<PersonalDetails>(
    Joi.object({
      displayName: Joi.any(),
      phone: Joi.any(),
      [name]: detailsFields(useFormat().country)[name],
    }),
    { key: `details.${name}.${details[name]}`, initial: details },
  );
  const saving = useAction('account.changeDetails');
  const save = form.handleSubmit(async clean => {
    if ((await saving.run({ ...details, [name]: clean[name] })).ok) {
      form.dropDraft();
      toast(t('details.saved'));
      onClose();
    }
  });
  return (
    <Sheet
      title={t(`details.${name}Change`)}
      onClose={onClose}
      footer={
        <>
          <RefusalCallout refusal={saving.refusal} />
          <Button label={t('common:save')} busy={saving.busy} onPress={save} />
        </>
      }
    >
      <DetailField
        control={form.control}
        name={name}
        autoFocus
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
