import { useTranslation } from 'react-i18next';
import { pendingAmounts } from '@domain/earnings/earning';
import { waitingEarnings } from '@domain/queries/hosting';
import { Button } from '@/components/Button/Button';
import { RuledCard } from '@/components/Card/Card';
import { Column } from '@/components/Layout/Layout';
import { Loaded } from '@/components/Loaded/Loaded';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { usePagedList, useRecord } from '@/hooks/useRecords';
import { WaitingRow } from './WaitingRow';

export function PendingTotal() {
  const { t } = useTranslation('hosting');
  const { money } = useFormat();
  const { data = null } = useRecord('balances', useMe().id, { keep: true });
  const amounts = pendingAmounts(data);
  return (
    amounts.length > 0 && (
      <Column gap={2} accessible>
        <Text variant="capital" colour="muted">
          {t('money.pending')}
        </Text>
        {amounts.map(({ amount, currency }) => (
          <Text key={currency} variant="display" colour="brandText">
            {money(amount, currency)}
          </Text>
        ))}
      </Column>
    )
  );
}

/** Earnings that are in no payout yet, the soonest to be paid first. */
export function WaitingMoney() {
  const { t } = useTranslation(['hosting', 'common']);
  const { id } = useMe();
  const list = usePagedList(limit => waitingEarnings(id, limit), {
    first: 5,
    keep: true,
  });
  return (
    <Loaded source={list}>
      {earnings =>
        earnings.length > 0 && (
          <Section title={t('waiting.title')}>
            <RuledCard>
              {earnings.map(earning => (
                <WaitingRow key={earning.id} earning={earning} />
              ))}
            </RuledCard>
            {(list.hasMore || list.loadingMore) && (
              <Button
                kind="quiet"
                small
                label={t('common:showMore')}
                busy={list.loadingMore}
                onPress={list.loadMore}
              />
            )}
          </Section>
        )
      }
    </Loaded>
  );
}
