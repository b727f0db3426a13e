import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { Device } from '../device';

/** Listens from launch, and keeps a tap until the app is ready to follow it. */
export function watchNotificationTaps(): Device['notifications']['onOpen'] {
  const listeners = new Set<(path: string) => void>();
  let waitingPath: string | undefined;
  let lastTappedId: string | undefined;

  function deliver() {
    const path = waitingPath;
    if (path !== undefined && listeners.size > 0) {
      waitingPath = undefined;
      listeners.forEach(listener => listener(path));
    }
  }

  function tapped({ id, data }: Notification = {}) {
    // The tap that launches the app can be reported twice.
    if (typeof data?.path === 'string' && id !== lastTappedId) {
      lastTappedId = id;
      waitingPath = data.path;
      deliver();
    }
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      tapped(detail.notification);
    } else if (type === EventType.DELIVERED) {
      lastTappedId = undefined;
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  void notifee
    .getInitialNotification()
    .then(launch => tapped(launch?.notification));

  return listener => {
    listeners.add(listener);
    deliver();
    return () => void listeners.delete(listener);
  };
}
