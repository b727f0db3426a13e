import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@domain/records/people';

export type Preferences = {
  theme: 'system' | 'light' | 'dark';
  /** Null follows the phone. */
  language: Language | null;
  welcomed: boolean;
  /** The random token by which the push gateway knows this copy of the app. */
  installationId: string | null;
  /** From a sign-in until the server has heard of the sign-out. */
  mayGetPushes: boolean;
};

const initialState: Preferences = {
  theme: 'system',
  language: null,
  welcomed: false,
  installationId: null,
  mayGetPushes: false,
};

/** Choices that belong to the phone, and so outlast a sign-out. */
export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    chosen: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});
