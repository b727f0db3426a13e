import { useTranslation } from 'react-i18next';
import { policy } from '@domain/policy';
import { Badge } from '@/components/Badge/Badge';
import { Button } from '@/components/Button/Button';
import { RefusalCallout } from '@/components/Callout/Callout';
import { Card } from '@/components/Card/Card';
import { Row } from '@/components/Layout/Layout';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePayoutAccount } from '../hooks/usePayoutAccount';

const tones = { none: 'done', pending: 'waiting', active: 'good' } as const;

export function PayoutAccountCard() {
  const { t } = useTranslation('hosting');
  const { status, opening } = usePayoutAccount();
  const wait = useFormat().duration(policy.payoutAfter);
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {t('account.title')}
        </Text>
        <Badge tone={tones[status]} label={t(`account.${status}.status`)} />
      </Row>
      <Text colour="muted">{t(`account.${status}.text`, { wait })}</Text>
      <RefusalCallout refusal={opening.refusal} />
      <Button
        small
        kind={status === 'active' ? 'outline' : 'primary'}
        icon="open-outline"
        label={t(`account.${status}.action`)}
        busy={opening.busy}
        onPress={opening.run}
      />
    </Card>
  );
}
