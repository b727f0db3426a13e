import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Settings } from '@/config/settings';

export type Backend = ReturnType<typeof openBackend>;

export function openBackend(settings: Settings, persistence: Persistence) {
  const app = initializeApp(settings.firebase);
  return {
    settings,
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, settings.functionsUrl),
  };
}
