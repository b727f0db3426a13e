import type { Screens } from '@/navigation/routes';
import { TripRecordScreen } from './screens/TripRecordScreen';
import { TripScreen } from './screens/TripScreen';

export const tripsScreens: Screens = {
  Trip: TripScreen,
  TripRecord: TripRecordScreen,
};
