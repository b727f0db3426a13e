import type { Screens } from '@/navigation/routes';
import { ReviewScreen } from './screens/ReviewScreen';

export const messagesScreens: Screens = { Review: ReviewScreen };
