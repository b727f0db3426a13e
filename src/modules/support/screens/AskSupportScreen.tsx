import { useTranslation } from 'react-i18next';
import { questionForm } from '@domain/schemas/support';
import { Button } from '@/components/Button/Button';
import { Callout, RefusalCallout } from '@/components/Callout/Callout';
import { FormTextField } from '@/components/Field/TextField';
import { PlainPage } from '@/components/Page/PlainPage';
import { Text } from '@/components/Text/Text';
import { toast } from '@/helpers/toast';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { ScreenProps } from '@/navigation/routes';
import { AboutTrip } from '../components/AboutTrip';

const initial = { text: '' };

export function AskSupportScreen({
  navigation,
  route,
}: ScreenProps<'AskSupport'>) {
  const { t } = useTranslation('support');
  const bookingId = route.params?.bookingId ?? null;
  const { control, handleSubmit, dropDraft } = useDraftForm(questionForm, {
    key: `question.${bookingId}`,
    initial,
  });
  const { run, busy, refusal } = useAction('support.ask');
  const send = handleSubmit(async ({ text }) => {
    if ((await run({ bookingId, text })).ok) {
      dropDraft();
      toast(t('ask.sent'));
      if (navigation.isFocused()) {
        navigation.popTo('Help');
      }
    }
  });
  return (
    <PlainPage
      title={t('ask.title')}
      footer={
        <>
          <RefusalCallout refusal={refusal} />
          <Button label={t('ask.send')} busy={busy} onPress={send} />
        </>
      }
    >
      <AboutTrip bookingId={bookingId} />
      <Text colour="muted">{t(bookingId ? 'ask.introTrip' : 'ask.intro')}</Text>
      <FormTextField
        control={control}
        name="text"
        label={t('ask.label')}
        hint={t('ask.hint')}
        multiline
      />
      <Callout tone="done" icon="call-outline" text={t('help.emergency')} />
    </PlainPage>
  );
}
