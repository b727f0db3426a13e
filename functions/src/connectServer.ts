import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { openDatabase } from './core/database';
import type { Server } from './core/server';
import type { ReadSetting } from './core/settings';
import { appleClient } from './gateways/apple';
import { smtpMail } from './gateways/mail';
import { paymentsClient } from './gateways/payments';
import { pushClient } from './gateways/push';
import { vehicleAccessClient } from './gateways/vehicleAccess';

/** A server that reaches each gateway at the address in its settings. */
export const connectServer = (
  app: App,
  setting: ReadSetting,
  identityKeys: Server['identityKeys'],
): Server => ({
  db: openDatabase(getFirestore(app)),
  auth: getAuth(app),
  now: Date.now,
  setting,
  log: logger,
  payments: paymentsClient(setting),
  vehicleAccess: vehicleAccessClient(setting),
  push: pushClient(setting),
  mail: smtpMail(setting),
  apple: appleClient(setting),
  identityKeys,
});
