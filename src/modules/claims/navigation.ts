import type { Screens } from '@/navigation/routes';
import { ClaimScreen } from './screens/ClaimScreen';
import { ConditionScreen } from './screens/ConditionScreen';
import { EvidenceScreen } from './screens/EvidenceScreen';
import { FileClaimScreen } from './screens/FileClaimScreen';

export const claimsScreens: Screens = {
  Claim: ClaimScreen,
  Condition: ConditionScreen,
  Evidence: EvidenceScreen,
  FileClaim: FileClaimScreen,
};
