import {
  CommonActions,
  useIsFocused,
  useNavigation,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking, BookingStatus } from '@domain/records/trips';
import { LoadedPage } from '@/components/Loaded/LoadedPage';
import { useMe } from '@/hooks/useMe';
import { useTrip } from '@/hooks/useTrip';

const statusFor = {
  CheckIn: 'confirmed',
  ActiveTrip: 'active',
  CheckOut: 'active',
} satisfies Record<string, BookingStatus>;

type Screen = keyof typeof statusFor;

/** Where this user belongs, given where the trip has really got to. */
function rightScreen(open: Screen, booking: Booking, userId: string) {
  if (userId !== booking.renterId) {
    return 'Trip';
  }
  if (booking.status === statusFor[open]) {
    return open;
  }
  if (booking.status === 'active') {
    return 'ActiveTrip';
  }
  return open === 'CheckOut' && booking.checkOut ? 'Review' : 'Trip';
}

type Props = {
  route: { name: Screen; params: { bookingId: string } };
  children(booking: Booking): ReactNode;
};

/**
 * Draws a step while the trip is at it, and then moves on. The booking decides,
 * not a call's reply, so a lost reply or a restart ends in the same place.
 */
export function AtTheCar({ route: { name, params }, children }: Props) {
  const { t } = useTranslation('handover');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const me = useMe();
  const trip = useTrip(params.bookingId);
  const target = trip.data ? rightScreen(name, trip.data, me.id) : name;

  useEffect(() => {
    if (isFocused && target !== name) {
      navigation.dispatch(state => {
        const under = state.routes.filter(route => !(route.name in statusFor));
        const over = [...new Set(['Trip', target])]
          .filter(screen => screen !== under.at(-1)?.name)
          .map(screen => ({ name: screen, params }));
        const routes = [
          ...under,
          ...over,
        ] as PartialState<NavigationState>['routes'];
        return CommonActions.reset({ index: routes.length - 1, routes });
      });
    }
  }, [isFocused, name, navigation, params, target]);

  return (
    <LoadedPage
      title={t(`titles.${name}`)}
      source={target === name ? trip : { ...trip, data: undefined }}
    >
      {booking => <Fragment key={booking.id}>{children(booking)}</Fragment>}
    </LoadedPage>
  );
}
