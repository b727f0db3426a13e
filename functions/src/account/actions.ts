import type { AccountCalls } from '@domain/api/account';
import type { Actions } from '../core/action';

export const accountActions: Actions<keyof AccountCalls> = {};
