import type { Draft } from '@/store/drafts';

/** True from a newcomer's first details until they put the licence off. */
export const licenceStep: Draft<boolean> = {
  key: 'licenceStep',
  initial: false,
};
