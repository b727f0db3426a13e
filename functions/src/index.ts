import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { connectServer } from './connectServer';
import { secretNames, settingsFrom } from './core/settings';
import { createFunctions } from './createFunctions';

const app = initializeApp();

export const { api, photo, sweep, created } = createFunctions(
  once(() => connectServer(app, settingsFrom(process.env))),
  [...secretNames],
);
