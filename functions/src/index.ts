import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';
import { createRemoteJWKSet } from 'jose';
import { connectServer } from './connectServer';
import { secretNames, settingsFrom } from './core/settings';
import { createFunctions } from './createFunctions';

setGlobalOptions({ region: defineString('REGION') });

const app = initializeApp();

const identityKeys = {
  apple: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
  google: createRemoteJWKSet(
    new URL('https://www.googleapis.com/oauth2/v3/certs'),
  ),
};

export const { api, photo, deleteAccount, sweep, created } = createFunctions(
  once(() => connectServer(app, settingsFrom(process.env), identityKeys)),
  [...secretNames],
);
