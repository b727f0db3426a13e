import Joi from 'joi';
import { policy } from '@domain/policy';
import type { CarCommandKind } from '@domain/records/trips';
import type { ReadSetting } from '../core/settings';
import { gatewayClient } from './http';

/** `pending` also covers a command that the service never received. */
export type CommandState = { state: 'confirmed' | 'refused' | 'pending' };

export type VehicleAccess = {
  /** The device that shows this pairing code, if any. */
  pair(query: { pairingCode: string }): Promise<{ deviceId: string | null }>;
  /** Waits for the car. Sending one command id twice acts once. */
  send(command: {
    commandId: string;
    deviceId: string;
    kind: CarCommandKind;
  }): Promise<CommandState>;
  /** What has become of a command since. */
  check(query: { commandId: string }): Promise<CommandState>;
};

const pairing = Joi.object({ deviceId: Joi.string().allow(null) });
const commandState = Joi.object({
  state: Joi.valid('confirmed', 'refused', 'pending'),
});

export function vehicleAccessClient(setting: ReadSetting): VehicleAccess {
  const post = gatewayClient(setting, 'VEHICLE_ACCESS');
  return {
    pair: body => post('pair', body, { expected: pairing }),
    send: body =>
      post('send', body, {
        idempotencyKey: body.commandId,
        timeout: policy.carAnswersWithin,
        expected: commandState,
      }),
    check: body => post('check', body, { expected: commandState }),
  };
}
