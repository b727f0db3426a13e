import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { Backend } from './backend.service';

export const watchSession = (
  { auth }: Backend,
  listener: (userId: string | null) => void,
) => onAuthStateChanged(auth, user => listener(user?.uid ?? null));

export const startSession = ({ auth }: Backend, token: string) =>
  signInWithCustomToken(auth, token);

export const endSession = ({ auth }: Backend) => signOut(auth);
