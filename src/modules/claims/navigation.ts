import type { Screens } from '@/navigation/routes';

export const claimsScreens: Screens = {};
