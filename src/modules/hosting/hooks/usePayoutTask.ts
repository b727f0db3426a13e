import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '@/components/ListRow/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { Dashboard } from './useDashboard';

/** The row for whatever stands between the host and their money, if anything. */
export function usePayoutTask(dashboard: Dashboard): ListRowProps | null {
  const { t } = useTranslation('hosting');
  const navigation = useNavigation();
  const { money, time } = useFormat();
  const { payoutStatus } = useMe();
  const [failed] = dashboard.failedPayouts;
  const row = {
    icon: 'wallet-outline',
    onPress: () => navigation.navigate('Payouts'),
  } as const;
  if (failed?.failure) {
    return {
      ...row,
      tone: 'stopped',
      title: t('needs.payoutFailed', {
        amount: money(failed.amount, failed.currency),
      }),
      detail: t('needs.checkBank', {
        time: time(failed.failure.retryAt, failed.timezone, 'shortMoment'),
      }),
    };
  }
  return payoutStatus === 'active'
    ? null
    : {
        ...row,
        title: t(`account.${payoutStatus}.action`),
        detail: t('needs.accountHint'),
      };
}
