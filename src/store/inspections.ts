import type { Dispatch } from '@reduxjs/toolkit';
import type { Angle, Booking, InspectionKind } from '@domain/records/trips';
import { drafts, type Draft } from './drafts';
import type { State } from './store';
import { uploads } from './uploads';

/** A check-in or check-out that is being filled in. Photos are upload ids. */
type InspectionDraft = {
  angles: Partial<Record<Angle, string>>;
  extras: string[];
  /** The inspection last written, which a retry with the same content reuses. */
  sent: { id: string; content: string } | null;
};

export type HandoverStep = InspectionKind | 'correction';

const initial: InspectionDraft = { angles: {}, extras: [], sent: null };

export const inspectionDraft = (
  bookingId: string,
  step: HandoverStep,
): Draft<InspectionDraft> => ({
  key: `${step}/${bookingId}`,
  initial,
});

export const readingsDraftKey = (bookingId: string, step: HandoverStep) =>
  `${step}/${bookingId}/readings`;

/** Forgets the drafts, and the photos, of the steps that a trip has left behind. */
export const dropSpentInspections =
  ({ id, stopped, checkIn, correction, completedAt }: Booking) =>
  (dispatch: Dispatch, getState: () => State) => {
    const state = getState();
    const ends = [
      ['checkin', stopped ?? checkIn],
      ['correction', correction ?? completedAt],
      ['checkout', completedAt],
    ] as const;
    for (const [step] of ends.filter(([, end]) => end)) {
      [inspectionDraft(id, step).key, readingsDraftKey(id, step)]
        .filter(key => key in state.drafts)
        .forEach(key => dispatch(drafts.actions.dropped(key)));
      Object.values(state.uploads)
        .filter(upload => upload.bookingId === id && upload.purpose === step)
        .forEach(upload => dispatch(uploads.actions.dropped([upload.id])));
    }
  };
