import type { HostingCalls } from '@domain/api/hosting';
import type { Actions } from '../core/action';

export const hostingActions: Actions<keyof HostingCalls> = {};
