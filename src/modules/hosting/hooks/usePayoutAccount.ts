import { useEffect } from 'react';
import { useAnswer } from '@/hooks/useAnswer';
import { useMe } from '@/hooks/useMe';
import { useTask } from '@/hooks/useTask';
import { useDevice } from '@/providers/outside';
import { useAppDispatch } from '@/store/hooks';
import { perform } from '@/store/outside';

/** The account's status, and the task that opens its page at the processor. */
export function usePayoutAccount() {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const status = useMe().payoutStatus;
  const { retry: refresh } = useAnswer(
    'payout.connect',
    status === 'pending' ? {} : null,
  );
  // The app wakes when the host comes back from the processor's page.
  useEffect(() => device.clock.onJump(refresh), [device, refresh]);

  const opening = useTask(async () => {
    const { url } = await dispatch(perform('payout.connect', {}));
    await device.openUrl(url);
  });
  return { status, opening };
}
