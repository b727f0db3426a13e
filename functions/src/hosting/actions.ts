import type { HostingCalls } from '@domain/api/hosting';
import type { Actions } from '../core/action';
import { spendRate } from '../core/rateLimit';
import { refreshPayoutAccount } from './payoutAccount';

export const hostingActions: Actions<keyof HostingCalls> = {
  'payout.connect': {
    // A suspended host is still owed what they earned.
    access: 'account',
    input: {},
    async run(call) {
      const userId = call.user.id;
      await call.transact(work => spendRate(work, 'payoutAccount', userId));
      return { url: (await refreshPayoutAccount(call, userId)).onboardingUrl };
    },
  },
};
