import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { readFileSync } from 'node:fs';
import { setLogLevel } from 'firebase/firestore';
import { memoize } from 'es-toolkit';
import { HOST } from '@dev/stack/addresses';
import { testPorts } from '../ports';

/** Firestore as an app reaches it, under the rules, in this world's project. */
export async function connectClients({ projectId }) {
  // The SDK logs each denial, and here denials are expected.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: {
      host: HOST,
      port: testPorts().firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  return {
    as: memoize(userId =>
      (userId
        ? environment.authenticatedContext(userId)
        : environment.unauthenticatedContext()
      ).firestore(),
    ),
    close: () => environment.cleanup(),
  };
}

/** Whether the rules let an operation through. Any other failure is thrown. */
export const isAllowed = operation =>
  operation.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
