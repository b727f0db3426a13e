import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SECOND } from '@domain/time';

type Session = {
  /** Undefined until Firebase has looked for a saved sign-in. */
  userId?: string | null;
  online: boolean;
  /** How far the server's clock is ahead of the phone's. */
  clockSkew: number;
  /** When the user last set off an action; one-off reads from before are stale. */
  actedAt: number;
};

type CallTimes = Record<'askedAt' | 'serverTime' | 'heardAt', number>;

const initialState: Session = { online: true, clockSkew: 0, actedAt: 0 };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged(state, { payload }: PayloadAction<string | null>) {
      state.userId = payload;
    },
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    acted(state, { payload }: PayloadAction<number>) {
      state.actedAt = payload;
    },
    clockCompared(state, { payload }: PayloadAction<CallTimes>) {
      // The phone may have slept mid-call, so an answer gives only bounds.
      const { askedAt, serverTime, heardAt } = payload;
      const skew = Math.max(
        serverTime - heardAt,
        Math.min(state.clockSkew, serverTime - askedAt),
      );
      // Smaller differences are network delay, and not worth a render.
      if (Math.abs(skew - state.clockSkew) > 5 * SECOND) {
        state.clockSkew = skew;
      }
    },
  },
});
