import { SECOND } from '@domain/time';
import type { ReadSetting } from '../core/settings';
import { gatewayClient } from './http';

export type PushPayload = {
  /** The notice's id. Sending one id twice shows it once. */
  id: string;
  title: string;
  body: string;
  path: string;
};

export type PushGateway = {
  /** An installation belongs to the last user who registered it. */
  registerDevice(token: string, userId: string): Promise<unknown>;
  forgetDevice(token: string, userId: string): Promise<unknown>;
  send(userId: string, payload: PushPayload): Promise<unknown>;
};

// A user's call waits on the first try, so a slow gateway is left to the sweep.
const timeout = 3 * SECOND;

export function pushClient(setting: ReadSetting): PushGateway {
  const post = gatewayClient(setting, 'PUSH');
  return {
    registerDevice: (token, userId) =>
      post('register-device', { token, userId }, { timeout }),
    forgetDevice: (token, userId) =>
      post('forget-device', { token, userId }, { timeout }),
    send: (userId, payload) =>
      post(
        'send',
        { userId, payload },
        { idempotencyKey: payload.id, timeout },
      ),
  };
}
