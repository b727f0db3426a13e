import type { Screens } from '@/navigation/routes';
import { InboxScreen } from './screens/InboxScreen';
import { NoticeSettingsScreen } from './screens/NoticeSettingsScreen';
import { ReviewScreen } from './screens/ReviewScreen';
import { ThreadScreen } from './screens/ThreadScreen';

export const messagesScreens: Screens = {
  Inbox: InboxScreen,
  NoticeSettings: NoticeSettingsScreen,
  Review: ReviewScreen,
  Thread: ThreadScreen,
};
