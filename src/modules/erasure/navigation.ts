import type { Screens } from '@/navigation/routes';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';

export const erasureScreens: Screens = { DeleteAccount: DeleteAccountScreen };
