/** The odds of each fault, each time that it could happen. */
export const faultOdds = {
  cardDeclined: 0.06,
  claimCardDeclined: 0.35,
  captureDeclined: 0.04,
  refundDeclined: 0.05,
  releaseDeclined: 0.05,
  payoutDeclined: 0.2,
  payoutAccountPending: 0.15,
  carRefused: 0.12,
  carSilent: 0.06,
  carLate: 0.06,
  requestLost: 0.03,
  requestLate: 0.03,
  replyLost: 0.05,
  replySlow: 0.08,
  outage: 0.015,
  functionDied: 0.006,
  functionStalled: 0.01,
  databaseFailed: 0.003,
  transactionRerun: 0.02,
  repeatedAtOnce: 0.12,
  repeatedLater: 0.06,
  repeatedAfterAWeek: 0.05,
  triggerRepeated: 0.2,
  triggerLate: 0.2,
  sweepLate: 0.025,
  sweepsOverlapped: 0.2,
};

/** Whether this fault happens now. If so it is counted, and noted on its step. */
export function strikes(soak, name, entry?) {
  const happens = soak.hasFaults && soak.luck.chance(faultOdds[name]);
  if (happens) {
    soak.journal.count('faults', name);
    entry?.faults.push(name);
  }
  return happens;
}

/** Marks the errors that the run causes, even once they are only log text. */
export const INJECTED = 'injected fault';
export const isInjected = error => String(error).includes(INJECTED);
