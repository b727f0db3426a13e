import type { Screens } from '@/navigation/routes';
import { SignInScreen } from './screens/SignInScreen';

export const signedOutScreens: Screens = { SignIn: SignInScreen };

export const accountScreens: Screens = {};
