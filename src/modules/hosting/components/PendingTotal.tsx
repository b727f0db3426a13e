import { useTranslation } from 'react-i18next';
import { pendingAmounts } from '@domain/earnings/earning';
import type { Payout } from '@domain/records/earnings';
import { Column } from '@/components/Layout/Layout';
import { Figure } from '@/components/Price/Figure';
import { Text } from '@/components/Text/Text';
import { useMe } from '@/hooks/useMe';
import { useRecord } from '@/hooks/useRecords';

export function PendingTotal({ payouts }: { payouts: Payout[] }) {
  const { t } = useTranslation('hosting');
  const { data = null } = useRecord('balances', useMe().id, { keep: true });
  const amounts = pendingAmounts(data);
  const count = payouts.filter(payout => payout.status !== 'paid').length;
  return (
    amounts.length > 0 && (
      <Column gap={2} accessible>
        <Text variant="capital" colour="muted">
          {t('money.pending')}
        </Text>
        {amounts.map(each => (
          <Figure key={each.currency} {...each} />
        ))}
        {count > 0 && (
          <Text variant="meta" colour="muted">
            {t('payouts.includes', { count })}
          </Text>
        )}
      </Column>
    )
  );
}
