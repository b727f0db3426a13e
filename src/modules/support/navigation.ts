import type { Screens } from '@/navigation/routes';
import { AskSupportScreen } from './screens/AskSupportScreen';
import { DeskCaseScreen } from './screens/DeskCaseScreen';
import { DeskClaimScreen } from './screens/DeskClaimScreen';
import { DeskLicenceScreen } from './screens/DeskLicenceScreen';
import { DeskLogScreen } from './screens/DeskLogScreen';
import { DeskOffsetsScreen } from './screens/DeskOffsetsScreen';
import { DeskQueueScreen } from './screens/DeskQueueScreen';
import { DeskScreen } from './screens/DeskScreen';
import { DeskTripScreen } from './screens/DeskTripScreen';
import { DeskUserScreen } from './screens/DeskUserScreen';
import { HelpScreen } from './screens/HelpScreen';
import { ReportScreen } from './screens/ReportScreen';

export const supportScreens: Screens = {
  AskSupport: AskSupportScreen,
  Desk: DeskScreen,
  DeskCase: DeskCaseScreen,
  DeskClaim: DeskClaimScreen,
  DeskLicence: DeskLicenceScreen,
  DeskLog: DeskLogScreen,
  DeskOffsets: DeskOffsetsScreen,
  DeskQueue: DeskQueueScreen,
  DeskTrip: DeskTripScreen,
  DeskUser: DeskUserScreen,
  Help: HelpScreen,
  Report: ReportScreen,
};
