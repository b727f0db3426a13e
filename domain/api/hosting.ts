import type { Call } from './call';

export type HostingCalls = {
  /**
   * Makes the user's payout account, or refreshes its status. The address is
   * the processor's page for their bank details.
   */
  'payout.connect': Call<{}, { url: string }>;
};

export type HostingRefusal = never;
