import type { Screens } from '@/navigation/routes';
import { ActiveTripScreen } from './screens/ActiveTripScreen';
import { CheckInScreen } from './screens/CheckInScreen';
import { CheckOutScreen } from './screens/CheckOutScreen';

export const handoverScreens: Screens = {
  CheckIn: CheckInScreen,
  ActiveTrip: ActiveTripScreen,
  CheckOut: CheckOutScreen,
};
