import { GatewayDown } from '@server/gateways/http';
import type { PushGateway } from '@server/gateways/push';
import type { StandInState } from './state';

export function fakePush(state: StandInState): PushGateway {
  async function whenUp(act: () => void) {
    if (state.switches.push === 'down') {
      throw new GatewayDown('Push is down');
    }
    act();
    return {};
  }
  return {
    registerDevice: (token, userId) =>
      whenUp(() => {
        state.installations[token] = userId;
      }),
    forgetDevice: (token, userId) =>
      whenUp(() => {
        if (state.installations[token] === userId) {
          delete state.installations[token];
        }
      }),
    send: (userId, payload) =>
      whenUp(() => {
        if (!state.pushes.some(({ id }) => id === payload.id)) {
          state.pushes.push({ ...payload, userId });
        }
      }),
  };
}
