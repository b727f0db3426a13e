import type { ClaimsCalls } from '@domain/api/claims';
import type { Actions } from '../core/action';
import { damageActions } from './damageMarks';

export const claimsActions: Actions<keyof ClaimsCalls> = { ...damageActions };
