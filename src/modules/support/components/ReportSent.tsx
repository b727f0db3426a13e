import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Callout, RefusalCallout } from '@/components/Callout/Callout';
import { Card } from '@/components/Card/Card';
import { StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { Text } from '@/components/Text/Text';
import { useBlocking } from '@/hooks/useBlocking';
import { useLeave } from '@/hooks/useLeave';
import { useMe } from '@/hooks/useMe';
import { usePerson } from '@/hooks/usePerson';
import { useRecord } from '@/hooks/useRecords';

/** Thanks the reporter, and offers to block whoever the report is about. */
export function ReportSent({
  title,
  caseId,
}: {
  title: string;
  caseId: string;
}) {
  const { t } = useTranslation(['support', 'account', 'common']);
  const leave = useLeave();
  const ownerId = useRecord('cases', caseId).data?.report?.ownerId;
  const { profile, name } = usePerson(ownerId);
  const { blockedIds } = useMe();
  const { run, busy, refusal } = useBlocking();
  return (
    <PlainPage
      title={title}
      footer={<Button label={t('common:done')} onPress={leave} />}
    >
      <StateMessage
        icon="checkmark-outline"
        tone="good"
        title={t('report.sent')}
        text={t('report.sentHint')}
      />
      {profile &&
        !profile.deleted &&
        (blockedIds.includes(profile.id) ? (
          <Callout
            tone="done"
            icon="ban-outline"
            text={t('account:blocking.blocked')}
          />
        ) : (
          <Card>
            <Text variant="heading">{t('account:blocking.ask', { name })}</Text>
            <Text colour="muted">{t('account:blocking.effect')}</Text>
            <RefusalCallout refusal={refusal} />
            <Button
              small
              kind="danger"
              label={t('account:blocking.confirm')}
              busy={busy}
              onPress={() => run('block', profile.id)}
            />
          </Card>
        ))}
    </PlainPage>
  );
}
