import type { MessagesCalls } from '@domain/api/messages';
import type { Actions } from '../core/action';
import { installationActions } from '../notices/installations';

export const messagesActions: Actions<keyof MessagesCalls> = {
  ...installationActions,
};
