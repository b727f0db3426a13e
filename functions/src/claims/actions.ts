import type { ClaimsCalls } from '@domain/api/claims';
import type { Actions } from '../core/action';

export const claimsActions: Actions<keyof ClaimsCalls> = {};
