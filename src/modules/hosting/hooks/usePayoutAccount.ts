import { useEffect, useEffectEvent } from 'react';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useTask } from '@/hooks/useTask';
import { useDevice } from '@/providers/outside';
import { useAppDispatch } from '@/store/hooks';
import { perform } from '@/store/outside';

/** The account's status, and the task that opens its page at the processor. */
export function usePayoutAccount() {
  const { clock, openUrl } = useDevice();
  const dispatch = useAppDispatch();
  const status = useMe().payoutStatus;

  // A refresh that fails is not shown: the server keeps asking by itself.
  const refresh = useAction('payout.connect');
  const refreshIfPending = useEffectEvent(() => {
    if (status === 'pending') {
      void refresh.run({});
    }
  });
  useEffect(() => {
    refreshIfPending();
    // The app wakes when the host comes back from the processor's page.
    return clock.onJump(() => refreshIfPending());
  }, [clock]);

  const opening = useTask(async () => {
    const { url } = await dispatch(perform('payout.connect', {}));
    await openUrl(url);
  });
  return { status, opening };
}
