import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { createRemoteJWKSet } from 'jose';
import { connectServer } from '@server/connectServer';
import { createFunctions } from '@server/createFunctions';
import { sweepJobs } from '@server/entryPoints';
import { pageUrl, portsFrom } from './stack/addresses';
import { controlClient } from './stack/controlClient';
import { serverSettings } from './stack/serverSettings';

// Each call may get a process of its own, so the stand-ins and the clock live
// in the dev server, and the real gateway clients reach them there.
const ports = portsFrom(Number(process.env.KERBKEY_PORT));
const app = initializeApp();
const connect = once(() => {
  const keys = createRemoteJWKSet(
    new URL('/control/identity/keys', pageUrl(ports)),
  );
  return connectServer(app, serverSettings(ports), {
    apple: keys,
    google: keys,
  });
});

async function openServer() {
  const offset = await controlClient(pageUrl(ports))<number>('clock');
  return { ...connect(), now: () => Date.now() + offset };
}

export const { api, photo, deleteAccount, created } =
  createFunctions(openServer);

export const sweepNow = onRequest(async (_request, response) => {
  await sweepJobs(await openServer());
  response.end();
});
