import { useTranslation } from 'react-i18next';
import { earningsOf } from '@domain/booking/sums';
import { policy } from '@domain/policy';
import type { Booking } from '@domain/records/trips';
import { Card } from '@/components/Card/Card';
import { AmountLine } from '@/components/Price/AmountLine';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';

export function HostEarnings({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['trips', 'common']);
  const { hostFee, returned, claims, total } = earningsOf(booking);
  const lines = [
    { label: t('common:price.subtotal'), amount: booking.subtotal },
    { label: t('common:price.delivery'), amount: booking.deliveryFee },
    {
      label: t('money.hostFee', { percent: policy.hostFeePercent }),
      amount: -hostFee,
    },
    { label: t('money.returned'), amount: -returned },
    { label: t('money.claimsPaid'), amount: claims },
  ].filter(line => line.amount !== 0);
  return (
    <Section quiet title={t('money.earnings')}>
      <Card>
        {lines.map(line => (
          <AmountLine key={line.label} {...line} currency={booking.currency} />
        ))}
        <AmountLine
          isSum
          label={t('money.youEarn')}
          amount={total}
          currency={booking.currency}
        />
        {total > 0 && (
          <Text variant="meta" colour="muted">
            {t('money.payoutRule')}
          </Text>
        )}
      </Card>
    </Section>
  );
}
