import type { Screens } from '@/navigation/routes';

export const searchScreens: Screens = {};
