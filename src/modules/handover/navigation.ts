import type { Screens } from '@/navigation/routes';

export const handoverScreens: Screens = {};
