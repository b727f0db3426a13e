import type { Screens } from '@/navigation/routes';
import { EvidenceScreen } from './screens/EvidenceScreen';

export const claimsScreens: Screens = { Evidence: EvidenceScreen };
