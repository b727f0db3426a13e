import type { Screens } from '@/navigation/routes';

export const hostingScreens: Screens = {};
