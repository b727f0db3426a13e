import type { Screens } from '@/navigation/routes';
import { CardsScreen } from './screens/CardsScreen';
import { CarScreen } from './screens/CarScreen';
import { CheckoutScreen } from './screens/CheckoutScreen';
import { TripTimesScreen } from './screens/TripTimesScreen';

export const bookingScreens: Screens = {
  TripTimes: TripTimesScreen,
  Car: CarScreen,
  Checkout: CheckoutScreen,
  Cards: CardsScreen,
};
