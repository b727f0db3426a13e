import type { Screens } from '@/navigation/routes';
import { CarMapScreen } from './screens/CarMapScreen';
import { FavouriteCarsScreen } from './screens/FavouriteCarsScreen';
import { PlaceSearchScreen } from './screens/PlaceSearchScreen';

export const searchScreens: Screens = {
  PlaceSearch: PlaceSearchScreen,
  CarMap: CarMapScreen,
  Favourites: FavouriteCarsScreen,
};
