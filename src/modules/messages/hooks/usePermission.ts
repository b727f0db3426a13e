import { useEffect, useState } from 'react';
import type { NotificationPermission } from '@/device/device';
import { useDevice } from '@/providers/outside';
import { useIsInFront } from './useIsInFront';

/** The system's permission to notify, read again on coming back from its settings. */
export function usePermission() {
  const device = useDevice();
  const isInFront = useIsInFront();
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    if (isInFront) {
      device.notifications.permission().then(setPermission, device.reportCrash);
    }
  }, [device, isInFront]);
  const mend = () =>
    permission === 'unasked'
      ? device.notifications.ask().then(setPermission)
      : device.openSystemSettings();
  return { permission, mend };
}
