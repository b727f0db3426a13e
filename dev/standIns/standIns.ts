import { GatewayDown } from '@server/gateways/http';
import type { Mail } from '@server/gateways/mail';
import { fakeApple } from './apple';
import { fakePayments } from './payments';
import { fakePush } from './push';
import { freshState } from './state';
import { fakeVehicleAccess } from './vehicleAccess';

export function createStandIns(now: () => number) {
  const state = freshState();
  const mail: Mail = {
    async send(letter) {
      if (state.switches.mail === 'down') {
        throw new GatewayDown('Mail is down');
      }
      state.mailbox.push({ ...letter, at: now() });
    },
  };
  return {
    state,
    payments: fakePayments(state, now),
    vehicleAccess: fakeVehicleAccess(state, now),
    push: fakePush(state),
    mail,
    apple: fakeApple(state),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
