import type { Screens } from '@/navigation/routes';
import { EarningsScreen } from './screens/EarningsScreen';
import { PayoutScreen } from './screens/PayoutScreen';
import { PayoutsScreen } from './screens/PayoutsScreen';

export const hostingScreens: Screens = {
  Earnings: EarningsScreen,
  Payout: PayoutScreen,
  Payouts: PayoutsScreen,
};
