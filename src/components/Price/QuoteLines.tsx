import { useTranslation } from 'react-i18next';
import type { Quote } from '@domain/pricing';
import { useFormat } from '@/hooks/useFormat';
import { Callout } from '../Callout/Callout';
import { Column } from '../Layout/Layout';
import { AmountLine } from './AmountLine';

type Props = {
  quote: Quote;
  rates: { priceHour: number; priceDay: number; currency: string };
};

/** How a trip's total comes about. A booking serves as both of its props. */
export function QuoteLines({
  quote,
  rates: { priceHour, priceDay, currency },
}: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const units = [
    quote.days > 0 &&
      `${t('units.days', { count: quote.days })} × ${money(
        priceDay,
        currency,
      )}`,
    quote.hours > 0 &&
      `${t('units.hours', { count: quote.hours })} × ${money(
        priceHour,
        currency,
      )}`,
  ];
  return (
    <Column gap={10}>
      <AmountLine
        label={t('price.subtotal')}
        detail={units.filter(Boolean).join(' + ')}
        amount={quote.subtotal}
        currency={currency}
      />
      {quote.deliveryFee > 0 && (
        <AmountLine
          label={t('price.delivery')}
          amount={quote.deliveryFee}
          currency={currency}
        />
      )}
      <AmountLine
        label={t('price.service')}
        amount={quote.serviceFee}
        currency={currency}
      />
      <AmountLine
        label={t('price.total')}
        amount={quote.total}
        currency={currency}
        isSum
      />
    </Column>
  );
}

export function OffsetNote({ kg }: { kg: number }) {
  const { t } = useTranslation();
  return (
    <Callout
      icon="leaf-outline"
      title={t('price.offset')}
      text={t('price.offsetDetail', { kg: useFormat().number(kg) })}
    />
  );
}
