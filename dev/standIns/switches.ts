/** How each stand-in behaves. The first choice of each is the default. */
export const switchChoices = {
  card: ['approve', 'decline', 'declineCapture'],
  /** A car that opens `late` does so after the server has stopped waiting. */
  car: ['confirm', 'refuse', 'never', 'late'],
  payouts: ['pay', 'fail'],
  payoutAccounts: ['active', 'pending'],
  processor: ['up', 'down'],
  push: ['up', 'down'],
  mail: ['up', 'down'],
} as const;

export type Switches = {
  -readonly [Name in keyof typeof switchChoices]: (typeof switchChoices)[Name][number];
};
