import { accountScreens } from '@/modules/account/navigation';
import { bookingScreens } from '@/modules/booking/navigation';
import { claimsScreens } from '@/modules/claims/navigation';
import { erasureScreens } from '@/modules/erasure/navigation';
import { handoverScreens } from '@/modules/handover/navigation';
import { hostingScreens } from '@/modules/hosting/navigation';
import { listingScreens } from '@/modules/listing/navigation';
import { NoticeWorker } from '@/modules/messages/components/NoticeWorker';
import { messagesScreens } from '@/modules/messages/navigation';
import { searchScreens } from '@/modules/search/navigation';
import { supportScreens } from '@/modules/support/navigation';
import { tripsScreens } from '@/modules/trips/navigation';
import { UploadWorker } from '@/providers/UploadWorker';
import { useOpeningLink } from './heldLink';
import type { Screens } from './routes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const screens: Screens = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...bookingScreens,
  ...claimsScreens,
  ...erasureScreens,
  ...handoverScreens,
  ...hostingScreens,
  ...listingScreens,
  ...messagesScreens,
  ...searchScreens,
  ...supportScreens,
  ...tripsScreens,
};

/** Everything that a signed-in user can reach. */
export function MemberNavigator() {
  return (
    <StackNavigator screens={screens} openingLink={useOpeningLink()}>
      <UploadWorker />
      <NoticeWorker />
    </StackNavigator>
  );
}
