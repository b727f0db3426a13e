import type { SupportCalls } from '@domain/api/support';
import type { Actions } from '../core/action';

export const supportActions: Actions<keyof SupportCalls> = {};
