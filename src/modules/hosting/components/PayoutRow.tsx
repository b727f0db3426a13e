import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Payout } from '@domain/records/earnings';
import { Badge } from '@/components/Badge/Badge';
import { ListRow } from '@/components/ListRow/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/theme/theme';

const tones = {
  scheduled: 'underWay',
  paid: 'good',
  failed: 'stopped',
} as const;

/** The time that matters in a payout's status: made, paid, or next tried. */
export const statusTime = (payout: Payout) =>
  payout.failure?.retryAt ?? payout.paidAt ?? payout.createdAt;

export function PayoutBadge({ status }: Pick<Payout, 'status'>) {
  const { t } = useTranslation('hosting');
  return <Badge tone={tones[status]} label={t(`payout.${status}.status`)} />;
}

export function PayoutRow({ payout }: { payout: Payout }) {
  const { t } = useTranslation(['hosting', 'common']);
  const navigation = useNavigation();
  const { money, time } = useFormat();
  const { id: payoutId, status, timezone } = payout;
  const when =
    status === 'failed'
      ? t('payouts.nextTry', {
          time: time(statusTime(payout), timezone, 'shortMoment'),
        })
      : time(statusTime(payout), timezone, 'fullDate');
  const trips = t('common:person.trips', { count: payout.trips.length });
  return (
    <View style={useStyles().ruled}>
      <ListRow
        title={money(payout.amount, payout.currency)}
        detail={`${when} · ${trips}`}
        aside={<PayoutBadge status={status} />}
        onPress={() => navigation.navigate('Payout', { payoutId })}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  ruled: { borderBottomWidth: 1, borderBottomColor: palette.line },
}));
