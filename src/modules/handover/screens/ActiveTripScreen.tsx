import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { carName } from '@domain/format';
import type { Booking } from '@domain/records/trips';
import { Button } from '@/components/Button/Button';
import { Callout } from '@/components/Callout/Callout';
import { ExtendButton } from '@/components/Extend/ExtendButton';
import { Row } from '@/components/Layout/Layout';
import { useNextStep } from '@/components/NextStep/useNextStep';
import { GreenPage } from '@/components/Page/GreenPage';
import { PickupPlace } from '@/components/Pickup/PickupPlace';
import { Section } from '@/components/Section/Section';
import type { ScreenProps } from '@/navigation/routes';
import { AtTheCar } from '../components/AtTheCar';
import { Correction } from '../components/Correction';
import { Countdown } from '../components/Countdown';
import { Doors } from '../components/Doors';
import { Lockbox } from '../components/Lockbox';
import { MessageHost } from '../components/MessageHost';

type Props = { booking: Booking };

function WhatIsNext({ booking }: Props) {
  return <Callout {...useNextStep(booking).notice} />;
}

function ActiveTripPage({ booking }: Props) {
  const { t } = useTranslation(['handover', 'trips']);
  const navigation = useNavigation();
  const trip = { bookingId: booking.id };
  return (
    <GreenPage
      title={carName(booking.car)}
      actions={<MessageHost {...trip} on="green" />}
      hero={<Countdown booking={booking} />}
      footer={
        <Row gap={10}>
          <ExtendButton booking={booking} grow />
          <Button
            grow
            label={t('checkout.start')}
            onPress={() => navigation.navigate('CheckOut', trip)}
          />
        </Row>
      }
    >
      {booking.car.accessMethod === 'lockbox' ? (
        <Lockbox booking={booking} />
      ) : (
        <Doors booking={booking} />
      )}
      <WhatIsNext booking={booking} />
      <Correction booking={booking} />
      <Section quiet title={t('returnTo')}>
        <PickupPlace booking={booking} />
      </Section>
      <Button
        kind="quiet"
        small
        icon="help-buoy-outline"
        label={t('trips:detail.support')}
        onPress={() => navigation.navigate('AskSupport', trip)}
      />
    </GreenPage>
  );
}

export function ActiveTripScreen({ route }: ScreenProps<'ActiveTrip'>) {
  return (
    <AtTheCar route={route}>
      {booking => <ActiveTripPage booking={booking} />}
    </AtTheCar>
  );
}
