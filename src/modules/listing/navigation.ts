import type { Screens } from '@/navigation/routes';
import { CarScheduleScreen } from './screens/CarScheduleScreen';
import { FleetScreen } from './screens/FleetScreen';
import { ListingEditorScreen } from './screens/ListingEditorScreen';

export const listingScreens: Screens = {
  ListingEditor: ListingEditorScreen,
  CarSchedule: CarScheduleScreen,
  Fleet: FleetScreen,
};
