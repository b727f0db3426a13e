import { accountCalls } from './account';
import { deskCalls } from './desk';
import { hostCalls } from './host';
import { tripCalls } from './trips';

/**
 * One row for each action of the server, set in `testMarket`.
 * - `by`: who may make this call; the input is the first one's.
 * - `input`: arranges what the call needs, and gives valid input.
 * - `suspended`: true if they may still make it while suspended.
 * - `others`: what other users get, where that is not `notAllowed`.
 */
export const calls = {
  ...accountCalls,
  ...deskCalls,
  ...hostCalls,
  ...tripCalls,
};

export const userIdOf = kind => (kind === 'signedOut' ? null : kind);
