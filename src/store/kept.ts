import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// Android cannot read back a stored value much over 2 MB.
const MOST_READS = 80;
const MOST_ROWS = 30;

/** The latest answers to chosen reads, for when there is no connection. */
export const kept = createSlice({
  name: 'kept',
  initialState: {} as Record<string, unknown>,
  reducers: {
    read(
      state,
      {
        payload: { key, value },
      }: PayloadAction<{ key: string; value: unknown }>,
    ) {
      // Keys keep their order, so the oldest is always first.
      const others = Object.entries(state).filter(([each]) => each !== key);
      return Object.fromEntries([
        ...others.slice(1 - MOST_READS),
        [key, Array.isArray(value) ? value.slice(0, MOST_ROWS) : value],
      ]);
    },
  },
});
