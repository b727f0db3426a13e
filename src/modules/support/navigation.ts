import type { Screens } from '@/navigation/routes';

export const supportScreens: Screens = {};
