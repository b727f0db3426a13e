import { useTranslation } from 'react-i18next';
import { payoutsOfHost } from '@domain/queries/hosting';
import { Loaded } from '@/components/Loaded/Loaded';
import { Spinner, StateMessage } from '@/components/Loaded/StateMessage';
import { PlainPage } from '@/components/Page/PlainPage';
import { useMe } from '@/hooks/useMe';
import { usePagedList } from '@/hooks/useRecords';
import { HeadedList } from '../components/HeadedList';
import { PayoutAccountCard } from '../components/PayoutAccountCard';
import { PayoutRow } from '../components/PayoutRow';
import { PendingTotal } from '../components/PendingTotal';
import { WaitingMoney } from '../components/WaitingMoney';

export function PayoutsScreen() {
  const { t } = useTranslation('hosting');
  const { id } = useMe();
  const history = usePagedList(limit => payoutsOfHost(id, limit), {
    keep: true,
  });
  return (
    <PlainPage title={t('payouts.title')} bare>
      <Loaded source={history}>
        {payouts => (
          <HeadedList
            above={
              <>
                <PendingTotal payouts={payouts} />
                <PayoutAccountCard />
                <WaitingMoney />
              </>
            }
            title={t('payouts.history')}
            data={payouts}
            keyExtractor={payout => payout.id}
            renderItem={({ item }) => <PayoutRow payout={item} />}
            onEndReached={history.loadMore}
            ListFooterComponent={history.loadingMore ? Spinner : null}
            ListEmptyComponent={
              <StateMessage
                icon="receipt-outline"
                title={t('payouts.none')}
                text={t('payouts.noneHint')}
              />
            }
          />
        )}
      </Loaded>
    </PlainPage>
  );
}
