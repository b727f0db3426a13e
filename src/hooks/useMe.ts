import { createContext, useContext } from 'react';
import { invariant } from 'es-toolkit';
import type { User } from '@domain/records/people';
import type { Party } from '@domain/records/trips';
import type { Draft } from '@/store/drafts';
import { useDraft } from './useDraft';

export const MeContext = createContext<User | null>(null);

/** The signed-in user's own live document. */
export function useMe() {
  const me = useContext(MeContext);
  invariant(me, 'Only a signed-in screen may ask who the user is.');
  return me;
}

const role: Draft<Party> = { key: 'role', initial: 'renter' };

/** Which side of the app is showing. It grants nothing. */
export const useRole = () => useDraft(role);
