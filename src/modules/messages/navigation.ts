import type { Screens } from '@/navigation/routes';

export const messagesScreens: Screens = {};
