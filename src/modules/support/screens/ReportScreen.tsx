import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { reportReasons, type ReportReason } from '@domain/records/support';
import { reportForm } from '@domain/schemas/support';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { ChoiceCard } from '@/components/Card/ChoiceCard';
import { FieldFrame } from '@/components/Field/FieldFrame';
import { FormTextField } from '@/components/Field/TextField';
import { Column } from '@/components/Layout/Layout';
import { PlainPage } from '@/components/Page/PlainPage';
import { Text } from '@/components/Text/Text';
import { useAction } from '@/hooks/useAction';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { ScreenProps } from '@/navigation/routes';
import { ReportSent } from '../components/ReportSent';

type Clean = { reason: ReportReason; text: string };

const initial: Partial<Clean> = { text: '' };

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation('support');
  const { kind, id } = route.params;
  const [caseId, setCaseId] = useState<string | null>(null);
  const { control, handleSubmit, dropDraft } = useDraftForm<
    Partial<Clean>,
    Clean
  >(reportForm, { key: `report.${kind}.${id}`, initial });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const { run, busy, refusal } = useAction('support.report');
  const page = useRef<ScrollView>(null);
  const send = handleSubmit(
    async given => {
      const outcome = await run({ kind, id, ...given });
      if (outcome.ok) {
        setCaseId(outcome.result.caseId);
        dropDraft();
      }
    },
    // On a small phone both errors are below the fold.
    () => page.current?.scrollToEnd(),
  );
  const title = t(`report.titles.${kind}`);
  return caseId ? (
    <ReportSent title={title} caseId={caseId} />
  ) : (
    <PlainPage
      scrollRef={page}
      title={title}
      footer={
        <>
          <RefusalCallout refusal={refusal} />
          <Button label={t('report.send')} busy={busy} onPress={send} />
        </>
      }
    >
      <Text colour="muted">{t('report.intro')}</Text>
      <FieldFrame
        label={t('report.why')}
        error={fieldState.error && t('report.chooseReason')}
      >
        <Column gap={8} role="radiogroup" aria-label={t('report.why')}>
          {reportReasons.map(reason => (
            <ChoiceCard
              key={reason}
              title={t(`report.reasons.${reason}`)}
              chosen={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </Column>
      </FieldFrame>
      <FormTextField
        control={control}
        name="text"
        label={t(
          field.value === 'other' ? 'report.details' : 'report.detailsOptional',
        )}
        multiline
      />
    </PlainPage>
  );
}
