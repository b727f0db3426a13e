import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// Android cannot read back a stored value much over 2 MB.
const MOST_READS_OF_A_KIND = 20;
const MOST_ROWS = 50;

type Read = { kind: string; key: string; value: unknown };

/**
 * The latest answers to chosen reads, for when there is no connection. Each
 * collection has its own room, so that browsing cannot push out a trip.
 */
export const kept = createSlice({
  name: 'kept',
  initialState: {} as Record<string, Record<string, unknown>>,
  reducers: {
    read(state, { payload: { kind, key, value } }: PayloadAction<Read>) {
      // Keys keep their order, so the oldest is always first.
      const others = Object.entries(state[kind] ?? {}).filter(
        ([each]) => each !== key,
      );
      state[kind] = Object.fromEntries([
        ...others.slice(1 - MOST_READS_OF_A_KIND),
        [key, Array.isArray(value) ? value.slice(0, MOST_ROWS) : value],
      ]);
    },
  },
});
