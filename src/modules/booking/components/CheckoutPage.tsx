import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { lateFee } from '@domain/booking/lateness';
import { carName } from '@domain/format';
import type { Vehicle } from '@domain/records/cars';
import { Callout } from '@/components/Callout/Callout';
import { CardChoice } from '@/components/Cards/CardChoice';
import { ListRow } from '@/components/ListRow/ListRow';
import { PhotoPage } from '@/components/Page/PhotoPage';
import { PublicPhoto } from '@/components/Photo/Photo';
import { Section } from '@/components/Section/Section';
import { Text } from '@/components/Text/Text';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import type { OpenBooking } from '@/hooks/useOpenBooking';
import { useCheckout } from '../hooks/useCheckout';
import { LongerTripOffer } from './LongerTripOffer';
import { PayFooter } from './PayFooter';
import { PriceSection } from './PriceSection';
import { TimesSection } from './TimesSection';

type Props = { car: Vehicle; open: OpenBooking; onChangeTimes(): void };

export function CheckoutPage({ car, open, onChangeTimes }: Props) {
  const { t } = useTranslation('booking');
  const { licence } = useMe();
  const checkout = useCheckout(car, open);
  const { plan, requestId } = open;
  const late = useFormat().money(lateFee(car, 1), car.currency);
  const page = useRef<ScrollView>(null);
  const isDeclined = checkout.refusal?.code === 'cardDeclined';
  useEffect(() => {
    // The other cards are at the foot of the page.
    if (isDeclined) {
      page.current?.scrollToEnd();
    }
  }, [isDeclined]);
  return (
    <PhotoPage
      scrollRef={page}
      title={t('checkout.title')}
      subtitle={`${carName(car)} · ${car.year}`}
      height={170}
      picture={
        <PublicPhoto
          photoUrl={car.photoUrls[0]}
          size="large"
          style={StyleSheet.absoluteFill}
        />
      }
      footer={
        <PayFooter
          car={car}
          checkout={checkout}
          onChangeTimes={onChangeTimes}
        />
      }
    >
      {checkout.isUnanswered && !checkout.refusal && (
        <Callout
          tone="waiting"
          icon="sync-outline"
          title={t('checkout.interrupted')}
          text={t('checkout.interruptedHint')}
        />
      )}
      {licence?.status === 'pending' && (
        <Callout
          tone="waiting"
          icon="id-card-outline"
          title={t('checkout.licencePending')}
          text={t('checkout.licencePendingHint')}
        />
      )}
      <TimesSection
        span={plan}
        zone={car.timezone}
        onChange={checkout.busy ? null : onChangeTimes}
      >
        {plan.delivery && (
          <ListRow
            icon="navigate-outline"
            title={plan.delivery.address}
            detail={t('delivery.bothWays')}
          />
        )}
        {!requestId && (
          <LongerTripOffer car={car} plan={plan} onTake={checkout.takeOffer} />
        )}
      </TimesSection>
      <PriceSection car={car} quote={checkout.quote} start={plan.start} />
      <Section ruled icon="card-outline" title={t('checkout.payment')}>
        <Text colour="muted">
          {t(car.instantBook ? 'checkout.chargedNow' : 'checkout.heldNow')}
        </Text>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('checkout.later')}
          detail={t('checkout.laterHint', { late })}
        />
        {checkout.card && (
          <CardChoice
            cardId={checkout.card.id}
            onChange={checkout.chooseCard}
          />
        )}
      </Section>
    </PhotoPage>
  );
}
