import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Photo } from '@domain/records/photos';
import type { Refusal } from '@domain/refusal';
import type { LocalPhoto } from '@/device/device';

/** Waiting while it has neither a `photoUrl` nor a `refusal`. */
export type Upload = LocalPhoto &
  Pick<Photo, 'purpose' | 'bookingId'> & {
    /** Also its request id, so an upload that resumes is stored once. */
    id: string;
    photoUrl: string | null;
    refusal: Refusal | null;
  };

export const isWaiting = ({ photoUrl, refusal }: Upload) =>
  !photoUrl && !refusal;

/** The photo queue. It holds paths, not bytes, and survives a restart. */
export const uploads = createSlice({
  name: 'uploads',
  initialState: {} as Record<string, Upload>,
  reducers: {
    queued(
      state,
      { payload }: PayloadAction<Omit<Upload, 'photoUrl' | 'refusal'>>,
    ) {
      state[payload.id] = { ...payload, photoUrl: null, refusal: null };
    },
    ended(
      state,
      { payload }: PayloadAction<Pick<Upload, 'id'> & Partial<Upload>>,
    ) {
      Object.assign(state[payload.id] ?? {}, payload);
    },
    dropped(state, { payload }: PayloadAction<string[]>) {
      payload.forEach(id => delete state[id]);
    },
  },
});
