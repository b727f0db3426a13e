import type { Auth } from 'firebase-admin/auth';
import type { JWTVerifyGetKey } from 'jose';
import type { IdentityProvider } from '@domain/records/account';
import type { AppleAuth } from '../gateways/apple';
import type { Mail } from '../gateways/mail';
import type { Payments } from '../gateways/payments';
import type { PushGateway } from '../gateways/push';
import type { VehicleAccess } from '../gateways/vehicleAccess';
import type { Database } from './database';
import type { ReadSetting } from './settings';

type Log = (message: string, fields: Record<string, unknown>) => void;

/** Everything outside the server's own logic. The entry point hands it in. */
export type Server = {
  db: Database;
  auth: Auth;
  now(): number;
  setting: ReadSetting;
  log: { info: Log; error: Log };
  payments: Payments;
  vehicleAccess: VehicleAccess;
  push: PushGateway;
  mail: Mail;
  apple: AppleAuth;
  /** Finds the public key that signed an ID token. */
  identityKeys: Record<IdentityProvider, JWTVerifyGetKey>;
};
