import type { Call } from './call';

export type MessagesCalls = {
  'installation.register': Call<{ token: string }>;
  'installation.forget': Call<{ token: string }>;
  /** `upTo` is when the newest message that the reader saw was sent. */
  'thread.read': Call<{ bookingId: string; upTo: number }>;
  'notices.readAll': Call<{}>;
};

export type MessagesRefusal = never;
