import type { Screens } from '@/navigation/routes';

export const bookingScreens: Screens = {};
