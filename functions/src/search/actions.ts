import type { SearchCalls } from '@domain/api/search';
import type { Actions } from '../core/action';

export const searchActions: Actions<keyof SearchCalls> = {};
