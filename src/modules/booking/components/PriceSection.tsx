import { useTranslation } from 'react-i18next';
import type { Quote } from '@domain/pricing';
import type { Vehicle } from '@domain/records/cars';
import { Badge } from '@/components/Badge/Badge';
import { OffsetNote, QuoteLines } from '@/components/Price/QuoteLines';
import { Section } from '@/components/Section/Section';
import { CancellationTerms } from './CancellationTerms';

type Props = { car: Vehicle; quote: Quote; start: number };

/** What a trip costs, and what comes back if it is cancelled. */
export function PriceSection({ car, quote, start }: Props) {
  const { t } = useTranslation(['booking', 'common']);
  return (
    <Section
      ruled
      icon="receipt-outline"
      title={t('car.price')}
      aside={<Badge label={t(`common:price.${quote.mode}`)} />}
    >
      <QuoteLines quote={quote} rates={car} />
      <OffsetNote kg={quote.offsetKgCo2} />
      <CancellationTerms car={car} start={start} total={quote.total} />
    </Section>
  );
}
