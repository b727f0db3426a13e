import type { Call } from './call';

export type BookingCalls = {
  'card.makeDefault': Call<{ cardId: string }>;
  /** The last card stays while a trip, its claim window or a claim needs one. */
  'card.remove': Call<{ cardId: string }>;
};

export type BookingRefusal = 'cardNeeded' | 'timeSkipped' | 'endsBeforeStart';
