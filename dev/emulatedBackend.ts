import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { openBackend } from '@/services/backend.service';
import { version } from '../app.json';
import {
  functionsUrl,
  HOST,
  pageUrl,
  PROJECT_ID,
  type Ports,
} from './stack/addresses';

/** The app's Firebase handles, pointed at one stack's emulators. */
export function emulatedBackend(
  ports: Ports,
  persistence: Persistence,
  appVersion = version,
) {
  const backend = openBackend(
    {
      firebase: { projectId: PROJECT_ID, apiKey: 'dev', appId: 'dev' },
      functionsUrl: functionsUrl(ports),
      cardTokens: {
        url: `${pageUrl(ports)}/stand-ins/payments/tokens`,
        key: 'dev',
      },
      linkPrefixes: ['kerbkey://'],
      appVersion,
    },
    persistence,
  );
  connectAuthEmulator(backend.auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.db, HOST, ports.firestore);
  return backend;
}
