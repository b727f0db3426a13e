import { useTranslation } from 'react-i18next';
import { sumLines } from '@domain/earnings/lines';
import type { Payout } from '@domain/records/earnings';
import { Card } from '@/components/Card/Card';
import { Column } from '@/components/Layout/Layout';
import { Figure } from '@/components/Price/Figure';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { EarningBreakdown } from './EarningBreakdown';
import { PayoutAccountCard } from './PayoutAccountCard';
import { PayoutBadge, statusTime } from './PayoutRow';

export function PayoutSummary({ payout }: { payout: Payout }) {
  const { t } = useTranslation('hosting');
  const { time } = useFormat();
  const { status, currency, timezone, trips } = payout;
  const style = status === 'paid' ? 'fullDate' : 'moment';
  // Support may open a host's payout too.
  const isOwn = useMe().id === payout.hostId;
  return (
    <>
      <Column gap={8} align="center">
        <PayoutBadge status={status} />
        <Figure amount={payout.amount} currency={currency} />
        <Text colour="muted" centred>
          {t(`payout.${status}.text`, {
            time: time(statusTime(payout), timezone, style),
          })}
        </Text>
      </Column>
      {status === 'failed' && isOwn && <PayoutAccountCard />}
      {trips.length > 1 && (
        <Card>
          <EarningBreakdown
            lines={sumLines(trips.map(trip => trip.lines))}
            currency={currency}
            sumLabel={t('payout.total')}
          />
        </Card>
      )}
    </>
  );
}
