import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Names one value that the phone keeps for its user across restarts. */
export type Draft<Value> = { key: string; initial: Value };

export const drafts = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, unknown>,
  reducers: {
    saved(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value;
    },
    dropped(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
});
