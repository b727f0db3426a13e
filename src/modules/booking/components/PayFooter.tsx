import { useTranslation } from 'react-i18next';
import { lateFee } from '@domain/booking/lateness';
import type { Vehicle } from '@domain/records/cars';
import { Button } from '@/components/Button/Button';
import { Callout, RefusalCallout } from '@/components/Callout/Callout';
import { AddCard } from '@/components/Cards/AddCard';
import { useCardWords } from '@/components/Cards/useCardWords';
import { Text } from '@/components/Text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import type { Checkout } from '../hooks/useCheckout';
import { useRemedy } from '../hooks/useRemedy';

type Props = { car: Vehicle; checkout: Checkout; onChangeTimes(): void };

/** The pay button with what paying agrees to, or whatever must come first. */
export function PayFooter({ car, checkout, onChangeTimes }: Props) {
  const { t } = useTranslation('booking');
  const { money } = useFormat();
  const wordsFor = useCardWords();
  const remedyFor = useRemedy(car.id, onChangeTimes);
  const { obstacle, oldPrice, card } = checkout;
  const total = money(checkout.quote.total, car.currency);
  const priceNews =
    oldPrice &&
    t('checkout.priceMoved', {
      old: money(oldPrice.total, oldPrice.currency),
      total,
    });
  useAnnouncement(priceNews);

  if (obstacle) {
    return (
      <>
        <RefusalCallout refusal={obstacle} />
        <Button {...remedyFor(obstacle)} />
      </>
    );
  }
  if (priceNews) {
    return (
      <>
        <Callout tone="waiting" icon="pricetag-outline" text={priceNews} />
        <Button
          kind="outline"
          label={t('checkout.acceptPrice', { total })}
          onPress={checkout.acceptPrice}
        />
      </>
    );
  }
  if (!card) {
    return <AddCard onAdded={checkout.chooseCard} />;
  }
  return (
    <>
      <RefusalCallout refusal={checkout.refusal} />
      <Text variant="meta" colour="muted">
        <Text variant="metaStrong">
          {t('checkout.payingWith', { card: wordsFor(card).title })}
        </Text>{' '}
        {t('checkout.consent', { late: money(lateFee(car, 1), car.currency) })}
      </Text>
      <Button
        icon="lock-closed"
        label={t(car.instantBook ? 'checkout.pay' : 'checkout.request', {
          total,
        })}
        busy={checkout.busy}
        onPress={() => checkout.pay(card.id)}
      />
    </>
  );
}
