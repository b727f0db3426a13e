import { useTranslation } from 'react-i18next';
import { amountKept } from '@domain/booking/payments';
import { refundOf } from '@domain/booking/sums';
import type { Booking } from '@domain/records/trips';
import { Callout } from '@/components/Callout/Callout';
import { Card } from '@/components/Card/Card';
import { AmountLine } from '@/components/Price/AmountLine';
import { OffsetNote, QuoteLines } from '@/components/Price/QuoteLines';
import { Section } from '@/components/Section/Section';

const looks = {
  owed: { tone: 'waiting', icon: 'hourglass-outline' },
  sent: { tone: 'good', icon: 'checkmark-circle-outline' },
  released: { tone: 'good', icon: 'checkmark-circle-outline' },
} as const;

export function RenterPrice({ booking }: { booking: Booking }) {
  const { t } = useTranslation('trips');
  const { currency } = booking;
  const refund = refundOf(booking);
  return (
    <>
      <Section quiet title={t('money.price')}>
        <Card>
          <QuoteLines quote={booking} rates={booking} />
          {!booking.stopped && <OffsetNote kg={booking.offsetKgCo2} />}
        </Card>
      </Section>
      {refund && (
        <Section quiet title={t('money.refund')}>
          <Card>
            <AmountLine
              label={t('money.finalCost')}
              amount={amountKept(booking)}
              currency={currency}
            />
            <AmountLine
              isSum
              label={t('money.back')}
              amount={refund.amount}
              currency={currency}
            />
            <Callout
              {...looks[refund.state]}
              title={t(`money.${refund.state}.title`)}
              text={t(`money.${refund.state}.text`, {
                card: refund.cardEndings.join(', '),
              })}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
