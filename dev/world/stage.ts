import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { connectServer } from '@server/connectServer';
import type { Server } from '@server/core/server';
import type { Ports } from '../stack/addresses';
import { emulatorEnvironment, serverSettings } from '../stack/serverSettings';
import { ownIdentityKey } from '../standIns/identity';
import type { StandInState } from '../standIns/state';
import type { Switches } from '../standIns/switches';

/** The real server on the emulators, with a clock and stand-ins to steer. */
export type Stage = {
  server: Server;
  projectId: string;
  /** Drawing cars is slow, so tests that never look get a blank picture. */
  pictures: 'drawn' | 'blank';
  setClock(time: number): Promise<unknown>;
  control(switches: Partial<Switches>): Promise<unknown>;
  observe(): Promise<StandInState>;
  /** Empties the database and the stand-ins, and puts the clock back. */
  reset(): Promise<unknown>;
  close(): Promise<unknown>;
};

export function connectToEmulators(ports: Ports, projectId: string) {
  Object.assign(process.env, emulatorEnvironment(ports));
  const app = initializeApp({ projectId }, randomUUID());
  const quiet = () => {};
  return {
    server: {
      ...connectServer(app, serverSettings(ports), {
        apple: ownIdentityKey,
        google: ownIdentityKey,
      }),
      log: { info: quiet, error: quiet },
    },
    isEmpty: async () =>
      (await getFirestore(app).listCollections()).length === 0,
    close: () =>
      getFirestore(app)
        .terminate()
        .then(() => deleteApp(app)),
  };
}
