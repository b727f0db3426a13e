import type { MessagesCalls } from '@domain/api/messages';
import type { Actions } from '../core/action';

export const messagesActions: Actions<keyof MessagesCalls> = {};
