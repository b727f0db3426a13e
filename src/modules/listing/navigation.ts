import type { Screens } from '@/navigation/routes';

export const listingScreens: Screens = {};
