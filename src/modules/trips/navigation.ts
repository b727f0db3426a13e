import type { Screens } from '@/navigation/routes';

export const tripsScreens: Screens = {};
