import type { Call } from './call';

export type MessagesCalls = {
  'installation.register': Call<{ token: string }>;
  'installation.forget': Call<{ token: string }>;
};

export type MessagesRefusal = never;
