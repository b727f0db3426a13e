import type { Dispatch } from '@reduxjs/toolkit';
import type { ActionName, InputOf, OutputOf } from '@domain/api';
import { Refused } from '@domain/refusal';
import type { Device } from '@/device/device';
import { callServer } from '@/services/actions.service';
import type { Backend } from '@/services/backend.service';
import { session } from './session';

/** What the entry point hands to the app. */
export type Outside = { device: Device; backend: Backend };

/** Calls one action and learns the server's time. A refusal is thrown. */
export const perform =
  <Name extends ActionName>(
    action: Name,
    input: InputOf<Name>,
    requestId?: string,
  ) =>
  async (
    dispatch: Dispatch,
    _getState: unknown,
    { backend, device }: Outside,
  ): Promise<OutputOf<Name>> => {
    const askedAt = device.clock.now();
    const reply = await callServer(backend, action, input, requestId);
    dispatch(
      session.actions.clockCompared({
        askedAt,
        serverTime: reply.now,
        heardAt: device.clock.now(),
      }),
    );
    if ('refusal' in reply) {
      throw new Refused(reply.refusal.code, reply.refusal.facts);
    }
    return reply.result;
  };
