import type { Screens } from '@/navigation/routes';
import { BlockedPeopleScreen } from './screens/BlockedPeopleScreen';
import { CodeScreen } from './screens/CodeScreen';
import { DetailsStepScreen } from './screens/DetailsStepScreen';
import { LicenceEditorScreen } from './screens/LicenceEditorScreen';
import { LicenceScreen } from './screens/LicenceScreen';
import { LicenceStepScreen } from './screens/LicenceStepScreen';
import { PersonScreen } from './screens/PersonScreen';
import { SignInScreen } from './screens/SignInScreen';

export const signedOutScreens: Screens = {
  SignIn: SignInScreen,
  Code: CodeScreen,
};

export const detailsStepScreens: Screens = { DetailsStep: DetailsStepScreen };
export const licenceStepScreens: Screens = { LicenceStep: LicenceStepScreen };

export const accountScreens: Screens = {
  BlockedPeople: BlockedPeopleScreen,
  Licence: LicenceScreen,
  LicenceEditor: LicenceEditorScreen,
  Person: PersonScreen,
};
